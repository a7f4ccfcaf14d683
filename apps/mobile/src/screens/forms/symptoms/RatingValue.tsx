import { getRatingBand } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/layout';
import { MAX_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../hooks/use-theme';
import { getRatingWord } from './rating-text';

/** Fits the longest rating word and two digits. */
const WIDTH = 106;

/** The width does not depend on `rating`: a line that wrapped differently would move the slider during a drag. */
export function RatingValue({ rating }: { rating: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const { ratingColors } = useTheme();
  const width = WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.compact);

  if (rating === undefined) return <View style={{ width }} />;
  const { container, text } = ratingColors[getRatingBand(rating)];
  return (
    <View aria-hidden style={[styles.value, { width }]}>
      <AppText variant="detail" color="onSurfaceVariant" numberOfLines={1} isCompact>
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
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
  number: { alignItems: 'center', minWidth: 34, paddingVertical: 3, borderRadius: RADIUS.badge },
});
