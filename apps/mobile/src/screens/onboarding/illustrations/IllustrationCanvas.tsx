import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../../../hooks/use-theme';

/** A 280 × 200 drawing area with drifting pollen, scaled to fit its container. */
export function IllustrationCanvas({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 280 200">
      <G fill={colors.primaryOutline}>
        <Circle cx={30} cy={52} r={5} />
        <Circle cx={19} cy={74} r={2.5} />
        <Circle cx={34} cy={152} r={3.5} />
        <Circle cx={250} cy={40} r={3} />
        <Circle cx={261} cy={132} r={2.5} />
        <Circle cx={248} cy={156} r={5} />
      </G>
      {children}
    </Svg>
  );
}
