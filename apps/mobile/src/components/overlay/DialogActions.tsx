import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Button } from '../Button';

export interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogActions(props: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        disabled={props.isConfirmDisabled}
        onPress={() => props.onConfirm()}
      />
      <Button label={props.cancelLabel ?? t('common.actions.cancel')} variant="text" onPress={() => props.onCancel()} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.sm } });
