import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Further content and the buttons, stacked. */
  children?: ReactNode;
}

/** A centred dialog that scrolls and stays above the keyboard. It is open while mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  // The keyboard can shrink the dialog below its content. Its input and its buttons are at the end.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.dialog, { marginTop: insets.top + SPACING.md, marginBottom: insets.bottom + SPACING.md }]}>
          <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <OverlayTitle title={title} />
            {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.gutter },
}));
