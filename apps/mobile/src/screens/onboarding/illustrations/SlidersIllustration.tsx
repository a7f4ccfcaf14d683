import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/use-theme';
import { IllustrationCanvas } from './IllustrationCanvas';

const SLIDERS = [
  { band: 'low', y: 44, labelWidth: 52, filledWidth: 34 },
  { band: 'high', y: 86, labelWidth: 38, filledWidth: 112 },
  { band: 'medium', y: 128, labelWidth: 64, filledWidth: 72 },
] as const;

export function SlidersIllustration(): ReactElement {
  const { colors, ratingColors } = useTheme();
  return (
    <IllustrationCanvas>
      <Rect x={52} y={26} width={176} height={148} rx={16} fill={colors.surface} stroke={colors.primaryOutline} />
      {SLIDERS.map(({ band, y, labelWidth, filledWidth }) => {
        const { track } = ratingColors[band];
        return (
          <G key={band} transform={`translate(70 ${y})`}>
            <Rect width={labelWidth} height={6} rx={3} fill={colors.primaryOutline} />
            <Rect y={17} width={140} height={6} rx={3} fill={colors.divider} />
            <Rect y={17} width={filledWidth} height={6} rx={3} fill={track} />
            <Circle cx={filledWidth} cy={20} r={7.5} fill={colors.surface} stroke={track} strokeWidth={3} />
          </G>
        );
      })}
    </IllustrationCanvas>
  );
}
