import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { goBack } from './go-back';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The leading button of a stack screen. A tab has none, and a large title instead. */
  navigation?: 'back' | 'close';
  onNavigate?: () => void;
  /** Trailing controls. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation,
  onNavigate = goBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {navigation && (
        <IconButton
          icon={navigation === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.actions.${navigation}`)}
          onPress={() => onNavigate()}
          style={styles.navigation}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant={navigation ? 'heading' : 'title'}
            numberOfLines={navigation ? undefined : 1}
            adjustsFontSizeToFit={!navigation}
            isCompact
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="detail" color="onSurfaceVariant" isCompact>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  navigation: { marginLeft: -2, marginRight: SPACING.sm },
  titles: { flex: 1, marginRight: SPACING.xs },
});
