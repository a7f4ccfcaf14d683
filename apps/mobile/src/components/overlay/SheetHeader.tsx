import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import { IconButton } from '../IconButton';
import { OverlayTitle } from './OverlayTitle';

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <OverlayTitle title={title} numberOfLines={2} isCompact />
        <IconButton isPlain icon="close" label={t('common.actions.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingVertical: SPACING.sm, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryOutline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
}));
