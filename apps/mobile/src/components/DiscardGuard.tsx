import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './overlay/ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/**
 * Asks before a form with unsaved changes is left by any route: its close button, Android back or the iOS swipe.
 * After a save, leave in an effect that runs once `hasChanges` has rendered as false.
 */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onCancel={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
        onDiscard?.();
      }}
    />
  );
}
