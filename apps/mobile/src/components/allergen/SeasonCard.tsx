import { getSeasonRegion, MONTHS, type Allergen } from '@catkin/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { createThemedStyles } from '../../hooks/use-theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from './CardHeader';
import { formatMonth } from './months';

export function SeasonCard({ allergen, currentMonth }: { allergen: Allergen; currentMonth: number }): ReactElement {
  const styles = useStyles();
  const { t, formatter } = useTextContext();
  const region = getSeasonRegion(allergen);
  const seasonMonths = MONTHS.filter((month) => allergen.seasonMonths.includes(month));
  const spokenMonths = seasonMonths.map((month) => formatMonth(formatter, month, 'month')).join(', ');

  return (
    <Card>
      <CardHeader title={t('allergens.season.title')}>
        {region && (
          <AppText variant="detail" color="onSurfaceVariant">
            {t(`allergens.season.${region}`)}
          </AppText>
        )}
      </CardHeader>
      <View accessible role="img" aria-label={spokenMonths} style={styles.strip}>
        {MONTHS.map((month) => {
          const isInSeason = seasonMonths.includes(month);
          return (
            <View key={month} style={[styles.ring, month === currentMonth && styles.currentRing]}>
              <View style={[styles.month, isInSeason && styles.seasonMonth]}>
                <AppText variant="caption" weight="semibold" color={isInSeason ? 'onPrimary' : 'primary'} isCompact>
                  {formatMonth(formatter, month, 'month').charAt(0)}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, ratingColors }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -2 },
  ring: { flex: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.chip },
  currentRing: { marginVertical: -2, padding: 2, borderColor: ratingColors.medium.track },
  month: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 30,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primaryContainer,
  },
  seasonMonth: { backgroundColor: colors.primary },
}));
