import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RECORD_ICONS } from '../../components/icon-names';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { getMinimumMessage } from '../../i18n/analysis-text';

const ICONS = { entries: RECORD_ICONS.entries, allergens: RECORD_ICONS.exposures, medications: RECORD_ICONS.intakes };

export type MissingRecords = keyof typeof ICONS;

/** The empty state of a range that has nothing to compare. */
export function NoRecords({ missingRecords }: { missingRecords: MissingRecords }): ReactElement {
  const context = useTextContext();
  const { t } = context;
  return (
    <EmptyState
      icon={ICONS[missingRecords]}
      title={t(`analysis.empty.${missingRecords}.title`)}
      message={t(`analysis.empty.${missingRecords}.message`)}
    >
      <AppText variant="detail" weight="semibold" color="onSurfaceVariant" isCentered style={styles.minimum}>
        {getMinimumMessage(context)}
      </AppText>
      <Button label={t('analysis.empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ minimum: { marginBottom: SPACING.md } });
