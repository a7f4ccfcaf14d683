import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../store/overlay-store';

/** Draws sheets and dialogs above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const hasOverlay = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
