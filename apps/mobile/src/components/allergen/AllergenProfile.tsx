import { getSeasonStatus, getSymptomName, type Allergen } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { CardHeader } from './CardHeader';
import { CompactProfileCard } from './CompactProfileCard';
import { CrossReactionsCard } from './CrossReactionsCard';
import { useCurrentMonth } from './months';
import { ReactionCurve } from './ReactionCurve';
import { ReactionFigures } from './ReactionFigures';
import { SeasonCard } from './SeasonCard';

interface AllergenProfileProps {
  allergen: Allergen;
  /** Called with the cross-reacting allergen that was tapped. */
  onSelectAllergen: (allergen: Allergen) => void;
  /** One card for a form: the hours, the season status and a line of cross-reactions. */
  isCompact?: boolean;
}

export function AllergenProfile({ allergen, onSelectAllergen, isCompact }: AllergenProfileProps): ReactElement {
  const { t, formatter } = useTextContext();
  const currentMonth = useCurrentMonth();
  const seasonStatus = getSeasonStatus(allergen, currentMonth);
  const symptomNames = allergen.suggestedSymptoms.map((symptomId) => getSymptomName(symptomId, formatter.language));

  if (isCompact)
    return <CompactProfileCard allergen={allergen} seasonStatus={seasonStatus} onSelectAllergen={onSelectAllergen} />;
  return (
    <View style={styles.cards}>
      <Card>
        <CardHeader title={t('allergens.profile.reaction')} />
        <ReactionCurve hours={allergen} />
        <ReactionFigures hours={allergen} />
      </Card>
      {seasonStatus !== 'yearRound' && <SeasonCard allergen={allergen} currentMonth={currentMonth} />}
      {!allergen.isCustom && <CrossReactionsCard allergen={allergen} onSelectAllergen={onSelectAllergen} />}
      {symptomNames.length > 0 && (
        <Card>
          <CardHeader title={t('allergens.profile.symptoms')} />
          <View style={styles.symptoms}>
            {symptomNames.map((name, index) => (
              <Badge key={index} label={name} />
            ))}
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  symptoms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
