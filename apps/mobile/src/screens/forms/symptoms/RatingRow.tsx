import type { SymptomField } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../hooks/use-theme';
import { RatingSlider } from './RatingSlider';
import { RatingValue } from './RatingValue';

interface RatingRowProps {
  field: SymptomField;
  rating: number | undefined;
  onChange: (rating: number | undefined) => void;
}

export function RatingRow({ field, rating, onChange }: RatingRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [clearedRating, setClearedRating] = useState<number>();
  const isUnrated = rating === undefined;

  const toggleUnrated = (): void => {
    setClearedRating(rating);
    onChange(isUnrated ? (clearedRating ?? 0) : undefined);
  };

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View aria-hidden style={styles.name}>
          <AppText variant="rowTitle">{field.name}</AppText>
          {field.archived && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('fields.archived')}
            </AppText>
          )}
        </View>
        <View style={styles.controls}>
          <RatingValue rating={rating} />
          <Touchable
            role="checkbox"
            aria-checked={isUnrated}
            aria-label={`${field.name}, ${t('forms.symptoms.notRated')}`}
            onPress={toggleUnrated}
            style={styles.toggleTarget}
          >
            <View style={[styles.toggle, isUnrated && styles.toggleChecked]}>
              <AppText variant="caption" weight="semibold" color={isUnrated ? 'primary' : 'onSurfaceVariant'} isCompact>
                {t('forms.symptoms.notRated')}
              </AppText>
            </View>
          </Touchable>
        </View>
      </View>
      <RatingSlider name={field.name} rating={rating} onChange={onChange} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
  toggleTarget: { justifyContent: 'center', minHeight: SIZE.touchTarget, marginLeft: SPACING.sm },
  toggle: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  toggleChecked: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
