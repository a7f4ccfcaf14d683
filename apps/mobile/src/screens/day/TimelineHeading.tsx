import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';

export function TimelineHeading({ itemCount }: { itemCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Section title={itemCount > 0 ? t('day.entryCount', { count: itemCount }) : t('day.entries')} />
      <Button
        variant="text"
        icon="search-outline"
        label={t('search.title')}
        onPress={() => router.navigate('/search')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target supplies the space above and below the label.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
  },
});
