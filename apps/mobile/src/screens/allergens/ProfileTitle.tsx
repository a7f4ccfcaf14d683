import { getSeasonStatus, type Allergen } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMonth } from '../../components/allergen/months';
import { SeasonBadge } from '../../components/allergen/SeasonBadge';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';

export function ProfileTitle({ allergen }: { allergen: Allergen }): ReactElement {
  const { t, catalog } = useTextContext();
  const seasonStatus = getSeasonStatus(allergen, useCurrentMonth());
  return (
    <View>
      <View style={styles.overline}>
        <AppText color="onSurfaceVariant">{t(`common.categories.${allergen.category}`)}</AppText>
        <SeasonBadge status={seasonStatus} />
      </View>
      <AppText role="heading" variant="title">
        {catalog.getAllergenName(allergen.id)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
