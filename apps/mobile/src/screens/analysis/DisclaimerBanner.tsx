import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';

export function DisclaimerBanner({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.banner, { paddingBottom: SPACING.sm + bottomInset }]}>
      <Icon name="information-circle-outline" size={15} />
      <AppText variant="caption" color="primary" isCompact>
        {t('common.disclaimer')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    backgroundColor: colors.primaryContainer,
  },
}));
