import { createContext } from 'react';
import type { AppDependencies } from '../services/dependencies';
import { useRequiredContext } from './use-required-context';

export const DependenciesContext = createContext<AppDependencies | undefined>(undefined);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
