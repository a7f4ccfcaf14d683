import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { ReadError } from '../../components/ReadError';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../constants/layout';
import { useAnalysisProgressStore } from '../../store/analysis-store';

/** Shown while `query` has no result: its progress, or its failure. */
export function AnalysisStatus({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const fraction = useAnalysisProgressStore((state) => state.fraction);
  if (query.isError) return <ReadError onRetry={query.refetch} />;
  return (
    <View style={styles.status}>
      <Card>
        <AppText variant="rowTitle">{t('analysis.progress')}</AppText>
        <ProgressBar fraction={fraction} label={t('analysis.progress')} />
        <AppText variant="detail" color="onSurfaceVariant">
          {t('analysis.progressDetail')}
        </AppText>
      </Card>
      <Skeleton />
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.md } });
