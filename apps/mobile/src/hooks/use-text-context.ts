import { createContext } from 'react';
import type { TextContext } from '../i18n/record-text';
import { useRequiredContext } from './use-required-context';

export const TextReactContext = createContext<TextContext | undefined>(undefined);

/** Returns the translations, the formatter and the catalogue in the app's current language. */
export function useTextContext(): TextContext {
  return useRequiredContext(TextReactContext, 'TextReactContext');
}
