import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualised list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  isInTabs?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isInTabs,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const heightAboveKeyboard = footer ? Math.max(0, footerHeight - bottomInset) : 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          bottomOffset={heightAboveKeyboard + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
