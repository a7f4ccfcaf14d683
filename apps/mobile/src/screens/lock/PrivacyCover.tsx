import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppMark } from '../../components/brand/AppMark';
import { SPACING } from '../../constants/layout';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceData } from '../../hooks/use-reference-data';
import { createThemedStyles } from '../../hooks/use-theme';
import { showToast } from '../../store/toast-store';

/**
 * Hides `children` from the app switcher. The system protection works without a render, and the opaque cover
 * adds to it: the iOS blur is translucent, and neither platform's protection outlasts the resume.
 */
export function PrivacyCover({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { screenPrivacy } = useDependencies();
  const { pinEnabled } = useReferenceData().settings;
  const reportFailure = useEffectEvent(() => showToast({ message: t('lock.coverFailed'), isError: true }));

  useEffect(() => {
    if (!pinEnabled) return;
    screenPrivacy.setEnabled(true).catch(() => reportFailure());
    // The library ignores a repeated enable, so a recreated Android activity is protected only after this disable,
    // which rejects when the old activity is already gone.
    return () => void screenPrivacy.setEnabled(false).catch(() => {});
  }, [screenPrivacy, pinEnabled]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <AppMark size={96} />
          <AppText role="heading" variant="title">
            {t('common.appName')}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, backgroundColor: colors.background },
}));
