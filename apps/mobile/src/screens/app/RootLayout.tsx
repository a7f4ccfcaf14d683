import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { OverlayHost } from '../../components/overlay/OverlayHost';
import { ToastHost } from '../../components/ToastHost';
import { StartupGate } from './StartupGate';

export function RootLayout(): ReactElement {
  return (
    <StartupGate>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
      </OverlayHost>
      <ToastHost />
    </StartupGate>
  );
}
