import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** The next action, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isError, children }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={SIZE.addButton} isDestructive={isError} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl },
  title: { alignSelf: 'stretch', marginTop: SPACING.sm },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: SPACING.xs, marginTop: SPACING.sm },
});
