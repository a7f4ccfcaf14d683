import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RangeChip } from '../../components/calendar/RangeChip';
import { QueryResult } from '../../components/QueryResult';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/layout';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { useToday } from '../../hooks/use-today';
import type { RangeSelection } from '../../services/range-service';
import { loadSharePreview, type ShareFormat } from '../../services/report-service';
import { useRangeStore } from '../../store/range-store';
import { FormatPicker } from './FormatPicker';
import { NothingToShare } from './NothingToShare';
import { ShareContents } from './ShareContents';
import { ShareFooter } from './ShareFooter';
import { useShareTask } from './use-share-task';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [selection, setSelection] = useState(() => useRangeStore.getState().selection);
  const [format, setFormat] = useState<ShareFormat>('report');
  const [includesNotes, setIncludesNotes] = useState(false);
  const query = useDiaryQuery(['sharePreview', selection, today], (dependencies) =>
    loadSharePreview(dependencies, selection),
  );
  const task = useShareTask();

  /** A file that is still being built would no longer match the screen, so a changed option cancels it. */
  function createChangeHandler<Value>(setValue: (value: Value) => void): (value: Value) => void {
    return (value) => {
      task.cancel();
      setValue(value);
    };
  }

  return (
    <Screen
      header={<ScreenHeader navigation="back" title={t('report.screen.title')} />}
      footer={
        query.isSuccess &&
        query.data.recordCount > 0 && (
          <ShareFooter task={task} request={{ format, range: query.data.range, includesNotes }} />
        )
      }
    >
      <View style={styles.range}>
        <RangeChip selection={selection} onChange={createChangeHandler<RangeSelection>(setSelection)} />
      </View>
      <QueryResult query={query}>
        {(preview) =>
          preview.recordCount === 0 ? (
            <NothingToShare isDiaryEmpty={preview.isDiaryEmpty} onSelectAll={() => setSelection({ kind: 'all' })} />
          ) : (
            <>
              <ShareContents
                preview={preview}
                includesNotes={includesNotes}
                onToggleNotes={createChangeHandler<boolean>(setIncludesNotes)}
              />
              <FormatPicker value={format} onChange={createChangeHandler<ShareFormat>(setFormat)} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', marginBottom: -SPACING.sm },
});
