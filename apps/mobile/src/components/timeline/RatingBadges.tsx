import { getRatingBand, type SymptomEntry } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useReferenceData } from '../../hooks/use-reference-data';
import { Badge } from '../Badge';

/** One badge for each rated field, archived ones too, in the fields' order. */
export function RatingBadges({ ratings }: Pick<SymptomEntry, 'ratings'>): ReactElement {
  const { t } = useTranslation();
  const { symptomFields } = useReferenceData();
  const ratedFields = symptomFields.filter(({ id }) => Object.hasOwn(ratings, id));
  return (
    <View style={styles.badges}>
      {ratedFields.map(({ id, name }) => (
        <Badge
          key={id}
          role="img"
          aria-label={t('common.ratings.spoken', { name, rating: ratings[id] })}
          label={`${name} ${ratings[id]}`}
          band={getRatingBand(ratings[id])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginVertical: 2 },
});
