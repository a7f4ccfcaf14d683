import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/use-theme';
import { IllustrationCanvas } from './IllustrationCanvas';

/** A padlock above four PIN dots. */
export function LockIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <IllustrationCanvas>
      <Path d="M115 76V54a25 25 0 0 1 50 0V76" fill="none" stroke={colors.primaryOutline} strokeWidth={12} />
      <Rect x={92} y={68} width={96} height={80} rx={20} fill={colors.primary} />
      <Path d="M127 118Q120 88 155 86Q159 119 127 118Z" fill={colors.primaryContainer} />
      <Path d="M121 125L128 117" stroke={colors.primaryContainer} strokeWidth={3} strokeLinecap="round" />
      <Path d="M130 114L145 97" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
      <Rect x={76} y={136} width={128} height={38} rx={19} fill={colors.surface} stroke={colors.primaryOutline} />
      <G fill={colors.primary} stroke={colors.primary} strokeWidth={2}>
        <Circle cx={104} cy={155} r={5.5} />
        <Circle cx={128} cy={155} r={5.5} />
        <Circle cx={152} cy={155} r={5.5} />
        <Circle cx={176} cy={155} r={5.5} fill="none" />
      </G>
    </IllustrationCanvas>
  );
}
