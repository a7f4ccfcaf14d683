import type { SymptomField } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
import { QueryResult } from '../../components/QueryResult';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { hasFieldRatings } from '../../services/field-service';
import type { FieldActions } from './use-field-actions';

interface DeleteFieldDialogProps {
  field: SymptomField;
  actions: FieldActions;
  onClose: () => void;
}

/** Confirms the deletion of an unrated field. For a rated one it offers archiving instead. */
export function DeleteFieldDialog({ field, actions, onClose }: DeleteFieldDialogProps): ReactElement {
  const { t } = useTranslation();
  const query = useDiaryQuery(['hasRatings', field.id], (dependencies) => hasFieldRatings(dependencies, field.id), {
    gcTime: 0,
  });

  const renderActions = (hasRatings: boolean): ReactElement => {
    if (hasRatings && field.archived) return <Button label={t('common.actions.close')} onPress={onClose} />;
    return (
      <DialogActions
        isDestructive={!hasRatings}
        confirmLabel={hasRatings ? t('fields.archive') : t('common.actions.delete')}
        onCancel={onClose}
        onConfirm={() => {
          onClose();
          void (hasRatings ? actions.archiveField(field) : actions.removeField(field));
        }}
      />
    );
  };

  return (
    <Dialog title={field.name} onClose={onClose}>
      <QueryResult query={query}>
        {(hasRatings) => (
          <>
            <AppText color="onSurfaceVariant">
              {hasRatings ? t('fields.deleteRated') : t('fields.deleteUnrated')}
            </AppText>
            {renderActions(hasRatings)}
          </>
        )}
      </QueryResult>
    </Dialog>
  );
}
