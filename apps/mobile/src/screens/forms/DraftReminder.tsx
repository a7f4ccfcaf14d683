import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { RECORD_ICONS } from '../../components/icon-names';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import { hasDraftChanges, removeDraft, useDraftStore } from '../../store/draft-store';
import { getFormHref } from './form-href';
import { formatShortTimestamp } from './timestamp-text';

/** Offers the drafts of forms that the lock has closed. */
export function DraftReminder(): ReactElement | null {
  const textContext = useTextContext();
  const { t } = textContext;
  const today = useToday();
  const drafts = useDraftStore((state) => state.drafts).filter(hasDraftChanges);
  // While another screen has the focus, a draft can belong to a form that is still open.
  const isFocused = useIsFocused();
  const [discardedId, setDiscardedId] = useState<string>();

  if (!isFocused || drafts.length === 0) return null;
  return (
    <Card variant="tinted" style={styles.card}>
      {drafts.map(({ id, type, values }) => (
        <View key={id} style={styles.row}>
          <ListRow
            icon={RECORD_ICONS[type]}
            title={t('forms.draft.continue')}
            detail={`${t(`common.recordTypes.${type}`)} · ${formatShortTimestamp(textContext, values.timestamp, today)}`}
            trailing={null}
            onPress={() => router.push(getFormHref(type, { draftId: id }))}
            style={styles.link}
          />
          <IconButton
            isPlain
            icon="trash-outline"
            label={t('forms.draft.discard')}
            onPress={() => setDiscardedId(id)}
          />
        </View>
      ))}
      {discardedId && (
        <ConfirmDialog
          isDestructive
          title={t('forms.draft.discardTitle')}
          message={t('forms.draft.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          onCancel={() => setDiscardedId(undefined)}
          onConfirm={() => {
            setDiscardedId(undefined);
            removeDraft(discardedId);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: SPACING.xs },
});
