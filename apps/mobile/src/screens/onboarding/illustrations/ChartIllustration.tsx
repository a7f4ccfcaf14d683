import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/use-theme';
import { IllustrationCanvas } from './IllustrationCanvas';

/** A magnifying glass over a bar chart. */
export function ChartIllustration(): ReactElement {
  const { colors, ratingColors } = useTheme();
  return (
    <IllustrationCanvas>
      <Rect x={54} y={32} width={152} height={128} rx={16} fill={colors.surface} stroke={colors.primaryOutline} />
      <Rect x={70} y={48} width={56} height={7} rx={3.5} fill={colors.primary} />
      <Rect x={70} y={61} width={36} height={7} rx={3.5} fill={colors.divider} />
      <G fill={colors.primaryOutline}>
        <Rect x={70} y={120} width={16} height={24} rx={5} />
        <Rect x={93} y={104} width={16} height={40} rx={5} />
        <Rect x={116} y={114} width={16} height={30} rx={5} />
      </G>
      <Path d="M206 136L228 160" stroke={colors.primary} strokeWidth={12} strokeLinecap="round" />
      <Circle cx={180} cy={108} r={37} fill={colors.surface} stroke={colors.primary} strokeWidth={7} />
      <Rect x={160} y={108} width={17} height={21} rx={5} fill={colors.primaryOutline} />
      <Rect x={183} y={86} width={17} height={43} rx={5} fill={ratingColors.medium.track} />
    </IllustrationCanvas>
  );
}
