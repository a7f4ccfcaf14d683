import { getCrossReactions, type Allergen, type SeasonStatus } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../hooks/use-text-context';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { AllergenChips } from './AllergenChips';
import { CardHeader } from './CardHeader';
import { ReactionFigures } from './ReactionFigures';
import { SeasonBadge } from './SeasonBadge';

interface CompactProfileCardProps {
  allergen: Allergen;
  seasonStatus: SeasonStatus;
  onSelectAllergen: (allergen: Allergen) => void;
}

export function CompactProfileCard({
  allergen,
  seasonStatus,
  onSelectAllergen,
}: CompactProfileCardProps): ReactElement {
  const { t, formatter } = useTextContext();
  const crossReactive = getCrossReactions(allergen, formatter.language).flatMap((group) => group.allergens);
  return (
    <Card style={styles.card}>
      <CardHeader title={t('allergens.profile.reaction')}>
        <SeasonBadge status={seasonStatus} />
      </CardHeader>
      <ReactionFigures hours={allergen} />
      {crossReactive.length > 0 && (
        <>
          <Divider />
          <AppText variant="detail" color="onSurfaceVariant">
            {t('allergens.profile.crossReactions')}
          </AppText>
          <AllergenChips key={allergen.id} isScrollable allergens={crossReactive} onSelect={onSelectAllergen} />
        </>
      )}
    </Card>
  );
}

// The scrolling chips extend past the card's padding.
const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
