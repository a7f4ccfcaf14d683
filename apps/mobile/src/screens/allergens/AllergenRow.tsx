import { getSeasonStatus, type Allergen } from '@catkin/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icon-names';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { getProfileHref } from './profile-href';

interface AllergenRowProps {
  allergen: Allergen;
  isMine: boolean;
  currentMonth: number;
}

/** Memoised, because each keystroke renders the list again. */
export const AllergenRow = memo(function AllergenRow({
  allergen,
  isMine,
  currentMonth,
}: AllergenRowProps): ReactElement {
  const { t, catalog } = useTextContext();
  const name = catalog.getAllergenName(allergen.id);
  const seasonStatus = getSeasonStatus(allergen, currentMonth);
  const details = [
    t(`common.categories.${allergen.category}`),
    allergen.isCustom && t('allergens.list.custom'),
    seasonStatus !== 'yearRound' && t(`allergens.season.${seasonStatus}`),
  ].filter(Boolean);

  return (
    <ListRow
      icon={CATEGORY_ICONS[allergen.category]}
      title={name}
      detail={details.join(' · ')}
      aria-label={[name, ...details, isMine && t('allergens.list.isMine')].filter(Boolean).join(', ')}
      onPress={() => router.push(getProfileHref(allergen.id))}
      trailing={
        <View style={styles.trailing}>
          {isMine && <Icon name="bookmark" size={18} />}
          <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({ trailing: { flexDirection: 'row', gap: SPACING.xs } });
