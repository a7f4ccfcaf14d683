import { createContext, type ReactElement } from 'react';
import { Animated, useWindowDimensions, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useRequiredContext } from '../../hooks/use-required-context';

/** How far `ResultList` is scrolled sideways. */
export const ScrollXContext = createContext<Animated.Value | undefined>(undefined);

/** Stays in view while `ResultList` scrolls sideways. By default it spans the screen between the gutters. */
export function PinnedView({ style, ...viewProps }: ViewProps): ReactElement {
  const translateX = useRequiredContext(ScrollXContext, 'ScrollXContext');
  const width = useWindowDimensions().width - 2 * SPACING.gutter;
  return <Animated.View {...viewProps} style={[{ width }, style, { transform: [{ translateX }] }]} />;
}
