import { MIN_GROUP_SIZE } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACING } from '../../../constants/layout';
import { useTextContext } from '../../../hooks/use-text-context';
import { formatGroupProgress } from '../../../i18n/analysis-text';
import { CellTitle } from '../CellTitle';

interface DetailCellProps {
  title: string;
  /** Empty ones are left out. */
  details: (string | false)[];
  /** The size of a group that is still too small, shown as progress. */
  entryCount?: number;
}

export function DetailCell({ title, details, entryCount }: DetailCellProps): ReactElement {
  const context = useTextContext();
  return (
    <View style={styles.cell}>
      <CellTitle title={title}>
        {entryCount !== undefined && (
          <AppText variant="detail" weight="semibold" color="primary">
            {formatGroupProgress(context, entryCount)}
          </AppText>
        )}
      </CellTitle>
      {entryCount !== undefined && <ProgressBar fraction={entryCount / MIN_GROUP_SIZE} label={title} />}
      {details.filter(Boolean).map((detail, index) => (
        <AppText key={index} variant="detail" color="onSurfaceVariant">
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { gap: SPACING.xs + 2 } });
