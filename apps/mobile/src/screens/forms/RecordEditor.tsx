import type { RecordOf, TimedRecordType } from '@catkin/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type ViewStyle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/layout';
import type { FormFieldName } from '../../services/forms/form-errors';
import type { FormValues } from '../../services/forms/form-model';
import { FieldOffsetsContext } from './FormField';
import { TimestampChip } from './TimestampChip';
import { useIsNarrowWindow } from './use-is-narrow-window';
import { useRecordForm, type FormState, type RecordFormOptions } from './use-record-form';

export interface RecordEditorProps<Type extends TimedRecordType> extends RecordFormOptions<Type> {
  /** The record that is edited or copied. */
  template?: RecordOf<Type>;
  /** Returns whether the form has anything to fill in. Without that, it shows no Save button. */
  canSave?: (form: FormState<Type>) => boolean;
  children: (form: FormState<Type>) => ReactNode;
}

export function RecordEditor<Type extends TimedRecordType>({
  template,
  canSave = () => true,
  children,
  ...options
}: RecordEditorProps<Type>): ReactElement {
  const { t } = useTranslation();
  const { form, hasChanges, discardDraft, submitForm } = useRecordForm(options, template);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [fieldOffsets] = useState(() => new Map<FormFieldName, number>());
  const isNarrow = useIsNarrowWindow();
  const type: TimedRecordType = options.model.type;

  const scrollToField = (name: FormFieldName): void =>
    scrollViewRef.current?.scrollTo({ y: Math.max(0, (fieldOffsets.get(name) ?? 0) - SPACING.sm) });
  const handleSave = (): void => {
    Keyboard.dismiss();
    void submitForm(scrollToField);
  };
  const renderTimestampChip = (style: ViewStyle): ReactElement => (
    <TimestampChip
      timestamp={form.values.timestamp}
      onChange={(timestamp) => form.updateValues({ timestamp } as Partial<FormValues<Type>>)}
      style={style}
    />
  );

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <ScreenHeader navigation="close" title={t(`common.recordTypes.${type}`)}>
          {!isNarrow && renderTimestampChip(styles.headerChip)}
        </ScreenHeader>
      }
      footer={canSave(form) && <Button label={t('common.actions.save')} onPress={handleSave} />}
    >
      {isNarrow && renderTimestampChip(styles.bodyChip)}
      <FieldError message={form.getError('timestamp')} />
      <FieldOffsetsContext value={fieldOffsets}>{children(form)}</FieldOffsetsContext>
      <DiscardGuard hasChanges={hasChanges} onDiscard={discardDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the title; a longer label wraps.
  headerChip: { maxWidth: '48%' },
  bodyChip: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
