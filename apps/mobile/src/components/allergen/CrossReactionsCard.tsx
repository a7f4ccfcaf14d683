import { getCrossReactions, type Allergen } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { AllergenChips } from './AllergenChips';
import { CardHeader } from './CardHeader';

interface CrossReactionsCardProps {
  allergen: Allergen;
  onSelectAllergen: (allergen: Allergen) => void;
}

export function CrossReactionsCard({ allergen, onSelectAllergen }: CrossReactionsCardProps): ReactElement {
  const { t, formatter } = useTextContext();
  const groups = getCrossReactions(allergen, formatter.language);
  return (
    <Card>
      <CardHeader title={t('allergens.profile.crossReactions')} />
      {groups.length === 0 && (
        <AppText variant="detail" color="onSurfaceVariant">
          {t('allergens.profile.noCrossReactions')}
        </AppText>
      )}
      {groups.map(({ reason, allergens }) => (
        <View key={reason} style={styles.group}>
          <AppText variant="detail" color="onSurfaceVariant">
            {reason}
          </AppText>
          <AllergenChips allergens={allergens} onSelect={onSelectAllergen} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.xs } });
