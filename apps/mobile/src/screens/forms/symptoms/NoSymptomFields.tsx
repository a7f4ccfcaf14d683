import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FieldNameDialog } from '../../fields/FieldNameDialog';

export function NoSymptomFields(): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <EmptyState icon="pulse-outline" title={t('fields.empty.title')} message={t('fields.empty.message')}>
      <Button icon="add" label={t('fields.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <FieldNameDialog onClose={() => setIsAdding(false)} />}
    </EmptyState>
  );
}
