import { HOUR_FIELDS, type ReactionHours } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { AppText } from '../AppText';

export function ReactionFigures({ hours }: { hours: ReactionHours }): ReactElement {
  const { t, formatter } = useTextContext();
  return (
    <View style={styles.row}>
      {HOUR_FIELDS.map((field) => {
        const label = t(`allergens.profile.${field}`);
        const hoursText = formatter.formatNumber(hours[field]);
        const spokenText = t('allergens.profile.spokenHours', { label, hours: hoursText, count: hours[field] });
        return (
          <View key={field} accessible role="group" aria-label={spokenText} style={styles.figure}>
            <AppText variant="detail" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppText variant="heading">{t('allergens.profile.hours', { hours: hoursText })}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1 },
});
