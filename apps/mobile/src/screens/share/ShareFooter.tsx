import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SIZE, SPACING } from '../../constants/layout';
import type { ShareRequest } from '../../services/report-service';
import type { ShareTask } from './use-share-task';

export function ShareFooter({ task, request }: { task: ShareTask; request: ShareRequest }): ReactElement {
  const { t } = useTranslation();
  const { state } = task;

  if (state.status === 'running') {
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <AppText variant="rowTitle">{t('report.screen.progress')}</AppText>
          <ProgressBar fraction={state.fraction} label={t('report.screen.progress')} />
        </View>
        <Button variant="text" label={t('common.actions.cancel')} onPress={task.cancel} />
      </View>
    );
  }
  return (
    <View style={styles.action}>
      {state.status === 'failed' ? (
        <FieldError message={t('report.screen.failed')} />
      ) : (
        <View style={styles.warning}>
          <Icon name="lock-open-outline" size={18} color="onSurfaceVariant" />
          <AppText variant="detail" color="onSurfaceVariant" isCompact>
            {t('report.screen.notEncrypted')}
          </AppText>
        </View>
      )}
      <Button
        icon="share-outline"
        label={t(`report.screen.formats.${request.format}.action`)}
        onPress={() => task.start(request)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: SIZE.button },
  progress: { flex: 1, gap: SPACING.sm },
  action: { gap: SPACING.md },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
