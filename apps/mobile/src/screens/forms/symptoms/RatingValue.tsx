import { getRatingBand } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS, SIZE, SPACING } from '../../../constants/layout';
import { MAX_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../hooks/use-theme';
import { useIsNarrowWindow } from '../use-is-narrow-window';
import { getRatingWord } from './rating-text';

/** Fits the longest rating word and two digits. */
const WIDTH = { inline: 106, stacked: 58 };

/** The size does not depend on `rating`: a line that wrapped differently would move the slider during a drag. */
export function RatingValue({ rating }: { rating: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const { ratingColors } = useTheme();
  const layout = useIsNarrowWindow() ? 'stacked' : 'inline';
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.compact);
  const size = { width: WIDTH[layout] * fontScale, height: SIZE.touchTarget * fontScale };

  if (rating === undefined) return <View style={size} />;
  const { container, text } = ratingColors[getRatingBand(rating)];
  return (
    <View aria-hidden style={[styles[layout], size]}>
      <AppText
        variant={layout === 'inline' ? 'detail' : 'caption'}
        color="onSurfaceVariant"
        numberOfLines={1}
        isCompact
      >
        {getRatingWord(t, rating)}
      </AppText>
      <View style={[styles.number, { backgroundColor: container }]}>
        <AppText variant="heading" isCompact style={{ color: text }}>
          {rating}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column-reverse', alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
  number: { alignItems: 'center', minWidth: 34, paddingVertical: 2, borderRadius: RADIUS.badge },
});
