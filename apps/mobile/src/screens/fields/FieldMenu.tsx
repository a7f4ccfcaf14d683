import type { SymptomField } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { DeleteFieldDialog } from './DeleteFieldDialog';
import { FieldNameDialog } from './FieldNameDialog';
import type { FieldActions } from './use-field-actions';

interface FieldMenuProps {
  field: SymptomField;
  actions: FieldActions;
  onClose: () => void;
}

export function FieldMenu({ field, actions, onClose }: FieldMenuProps): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const index = actions.activeFields.findIndex(({ id }) => id === field.id);

  const renderAction = (icon: IconName, title: string, runAction: () => void): ReactElement => (
    <ListRow
      icon={icon}
      title={title}
      trailing={null}
      onPress={() => {
        onClose();
        runAction();
      }}
    />
  );

  if (openDialog === 'rename') return <FieldNameDialog field={field} onClose={onClose} />;
  if (openDialog === 'delete') return <DeleteFieldDialog field={field} actions={actions} onClose={onClose} />;
  return (
    <Sheet title={field.name} onClose={onClose}>
      <View>
        <ListRow
          icon="create-outline"
          title={t('fields.rename')}
          trailing={null}
          onPress={() => setOpenDialog('rename')}
        />
        {index > 0 && renderAction('arrow-up', t('fields.moveUp'), () => actions.moveField(index, index - 1))}
        {!field.archived &&
          index < actions.activeFields.length - 1 &&
          renderAction('arrow-down', t('fields.moveDown'), () => actions.moveField(index, index + 1))}
        {field.archived
          ? renderAction('arrow-undo-outline', t('fields.restore'), () => actions.restoreField(field))
          : renderAction('archive-outline', t('fields.archive'), () => actions.archiveField(field))}
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('common.actions.delete')}
          trailing={null}
          onPress={() => setOpenDialog('delete')}
        />
      </View>
    </Sheet>
  );
}
