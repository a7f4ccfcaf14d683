import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { WipeDialog } from './WipeDialog';

export function UnreadablePin({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  return (
    <View style={styles.content}>
      <EmptyState isError icon="key-outline" title={t('lock.unreadable.title')} message={t('lock.unreadable.message')}>
        <Button label={t('common.actions.retry')} onPress={() => onRetry()} />
        <Button variant="text" label={t('lock.wipe.action')} onPress={() => setIsWipeOpen(true)} />
      </EmptyState>
      {isWipeOpen && <WipeDialog onClose={() => setIsWipeOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
