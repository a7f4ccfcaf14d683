import { getRatingBand, MAX_RATING } from '@catkin/core';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { SIZE } from '../../../constants/layout';
import { useDependencies } from '../../../hooks/use-dependencies';
import { useTheme } from '../../../hooks/use-theme';
import { getRatingWord } from './rating-text';
import { useScrollGuard } from './use-scroll-guard';

const THUMB_SIZE = 26;

interface RatingSliderProps {
  name: string;
  rating: number | undefined;
  onChange: (rating: number | undefined) => void;
}

/** The outer view is the screen-reader element, because the native slider would speak a percentage. */
export function RatingSlider({ name, rating, onChange }: RatingSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, ratingColors } = useTheme();
  const { haptics } = useDependencies();
  const [resetCount, setResetCount] = useState(0);
  const { touchHandlers, isScrollTouch } = useScrollGuard(rating, (startRating) => {
    if (startRating !== rating) onChange(startRating);
  });
  const color = rating === undefined ? colors.outline : ratingColors[getRatingBand(rating)].track;

  const changeRating = (value: number): void => {
    if (value === rating) return;
    haptics.playStep();
    onChange(value);
  };
  const handleValueChange = (value: number): void => {
    if (!isScrollTouch()) changeRating(value);
  };
  // An unrated thumb already sits at 0, so a touch there completes without a value change.
  const handleSlidingComplete = (value: number): void => {
    if (!isScrollTouch()) changeRating(value);
    // The native thumb follows the `value` prop only when that changes, so a displaced thumb needs a remount.
    else if (value !== (rating ?? 0)) setResetCount(resetCount + 1);
  };
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    changeRating(Math.min(MAX_RATING, Math.max(0, (rating ?? 0) + step)));
  };

  return (
    <View
      {...touchHandlers}
      accessible
      // iOS derives the adjustable trait from this name only, not from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={MAX_RATING}
      aria-valuenow={rating ?? 0}
      aria-valuetext={
        rating === undefined
          ? t('forms.symptoms.notRated')
          : t('forms.symptoms.spokenRating', { rating, word: getRatingWord(t, rating) })
      }
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          key={resetCount}
          tapToSeek
          step={1}
          maximumValue={MAX_RATING}
          value={rating ?? 0}
          thumbSize={THUMB_SIZE}
          thumbTintColor={color}
          minimumTrackTintColor={color}
          // Android draws the empty track translucent, so it needs the stronger colour.
          maximumTrackTintColor={Platform.OS === 'android' ? colors.outline : colors.divider}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: SIZE.touchTarget } });
