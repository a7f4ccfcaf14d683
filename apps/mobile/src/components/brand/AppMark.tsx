import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from './brand-colors';

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <AppMarkShapes />
    </Svg>
  );
}

/** The mark in a 100 × 100 coordinate system, for use inside another SVG. */
export function AppMarkShapes(): ReactElement {
  return (
    <G>
      <Rect width={100} height={100} rx={24} fill={BRAND_COLORS.background} />
      <G fill="none" stroke={BRAND_COLORS.branch} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M17.7 27.2Q42 13.5 54 24.7Q60 19.5 67 20.2" strokeWidth={3.5} />
        <Path d="M33 22V30M54 25V31" strokeWidth={3} />
      </G>
      <G fill={BRAND_COLORS.leaf}>
        <Path d="M64 20Q75 10.5 86 22Q75 31.5 64 20Z" />
        <Circle cx={33} cy={34} r={5.2} />
        <Circle cx={33} cy={44.5} r={4.4} />
        <Circle cx={32.4} cy={53} r={3.5} />
        <Circle cx={31.5} cy={59.5} r={2.5} />
      </G>
      <G fill={BRAND_COLORS.catkin}>
        <Circle cx={54} cy={37} r={7.6} />
        <Circle cx={55} cy={52} r={6.7} />
        <Circle cx={55} cy={65} r={5.6} />
        <Circle cx={54} cy={76} r={4.5} />
        <Circle cx={52} cy={84.5} r={3.1} />
      </G>
    </G>
  );
}
