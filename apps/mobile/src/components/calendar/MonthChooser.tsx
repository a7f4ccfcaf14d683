import { getMonthRange, type LocalDate } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { createThemedStyles } from '../../hooks/use-theme';
import { useToday } from '../../hooks/use-today';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { CalendarHeader } from './CalendarHeader';

const YEARS_PER_PAGE = 12;

interface MonthChooserProps {
  monthStart: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
}

interface Choice {
  text: string;
  label: string;
  isCurrent: boolean;
  isFuture: boolean;
  onPress: () => void;
}

/** Twelve months of a year. Its title opens twelve years, so any month of a decade is four taps away. */
export function MonthChooser({ monthStart, onSelect }: MonthChooserProps): ReactElement {
  const styles = useStyles();
  const { t, formatter } = useTextContext();
  const today = useToday();
  const currentYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(Number(monthStart.slice(0, 4)));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const lastYearOfPage = currentYear - YEARS_PER_PAGE * Math.floor((currentYear - year) / YEARS_PER_PAGE);

  const createMonthChoice = (index: number): Choice => {
    const { startDate } = getMonthRange(`${year}-01-01`, index);
    return {
      text: formatter.formatDate(startDate, 'month'),
      label: formatter.formatDate(startDate, 'monthYear'),
      isCurrent: startDate === monthStart,
      isFuture: startDate > today,
      onPress: () => onSelect(startDate),
    };
  };
  const createYearChoice = (index: number): Choice => {
    const choiceYear = lastYearOfPage - YEARS_PER_PAGE + 1 + index;
    const onPress = (): void => {
      setYear(choiceYear);
      setIsChoosingYear(false);
    };
    return {
      text: String(choiceYear),
      label: String(choiceYear),
      isCurrent: choiceYear === year,
      isFuture: false,
      onPress,
    };
  };
  const choices = Array.from({ length: 12 }, (_, index) =>
    isChoosingYear ? createYearChoice(index) : createMonthChoice(index),
  );

  return (
    <View>
      <CalendarHeader
        title={String(year)}
        titleAction={{
          label: t('common.calendar.chooseYear', { year }),
          onPress: () => setIsChoosingYear(!isChoosingYear),
        }}
        previous={{ label: t('common.calendar.previousYear'), onPress: () => setYear(year - 1) }}
        next={{ label: t('common.calendar.nextYear'), disabled: year >= currentYear, onPress: () => setYear(year + 1) }}
      />
      <View style={styles.grid}>
        {choices.map(({ text, label, isCurrent, isFuture, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            disabled={isFuture}
            onPress={onPress}
            style={[styles.choice, isCurrent && styles.current]}
          >
            <AppText variant="rowTitle" color={isCurrent ? 'onPrimary' : 'onSurface'} isCompact>
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 71,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  current: { backgroundColor: colors.primary },
}));
