import type { TimedRecordType } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/go-back';
import { QueryResult } from '../../components/QueryResult';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { loadRecord } from '../../services/forms/form-records';
import type { FormParams } from './form-href';
import { RecordEditor, type RecordEditorProps } from './RecordEditor';

type RecordFormProps<Type extends TimedRecordType> = Omit<RecordEditorProps<Type>, 'template'>;

/** The frame of a logging form. It first loads the record that the route asks to edit or copy. */
export function RecordForm<Type extends TimedRecordType>(props: RecordFormProps<Type>): ReactElement {
  const { id, copyId } = useRouteParams<FormParams>();
  const templateId = id ?? copyId;
  return templateId ? <TemplateLoader {...props} templateId={templateId} /> : <RecordEditor {...props} />;
}

function TemplateLoader<Type extends TimedRecordType>({
  templateId,
  ...editorProps
}: RecordFormProps<Type> & { templateId: string }): ReactElement {
  const { t } = useTranslation();
  const { type } = editorProps.model;
  // Without `gcTime: 0`, a reopened form would start from the cached record as it was before the last edit.
  const query = useDiaryQuery(
    ['formTemplate', type, templateId],
    (dependencies) => loadRecord(dependencies, type, templateId),
    { gcTime: 0 },
  );

  if (query.data) return <RecordEditor {...editorProps} template={query.data} />;
  return (
    <Screen header={<ScreenHeader navigation="close" title={t(`common.recordTypes.${type as TimedRecordType}`)} />}>
      <QueryResult query={query}>
        {() => (
          <EmptyState icon="search-outline" title={t('forms.notFound.title')} message={t('forms.notFound.message')}>
            <Button label={t('common.actions.back')} onPress={goBack} />
          </EmptyState>
        )}
      </QueryResult>
    </Screen>
  );
}
