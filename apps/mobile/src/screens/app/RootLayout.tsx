import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { OverlayHost } from '../../components/overlay/OverlayHost';
import { ToastHost } from '../../components/ToastHost';
import { useReferenceData } from '../../hooks/use-reference-data';
import { ImportBackupDialogs } from '../backup/ImportBackupDialogs';
import { PrivacyCover } from '../lock/PrivacyCover';
import { UnlockContext, useAppLock } from '../lock/use-app-lock';
import { StartupGate } from './StartupGate';

export function RootLayout(): ReactElement {
  return (
    <StartupGate>
      <RootStack />
    </StartupGate>
  );
}

/** Exactly one guard is true. The other routes are unmounted, and no link can open them. */
function RootStack(): ReactElement {
  const { disclaimerAccepted } = useReferenceData().settings;
  const { isLocked, isCovered, unlock } = useAppLock();
  return (
    <UnlockContext value={unlock}>
      <PrivacyCover isCovered={isCovered}>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Protected guard={isLocked}>
              <Stack.Screen name="lock" />
            </Stack.Protected>
            <Stack.Protected guard={!isLocked && !disclaimerAccepted}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
            <Stack.Protected guard={!isLocked && disclaimerAccepted}>
              <Stack.Screen name="(diary)" />
              <Stack.Screen name="+not-found" />
            </Stack.Protected>
          </Stack>
          {!isLocked && <ImportBackupDialogs />}
        </OverlayHost>
        {!isLocked && <ToastHost />}
      </PrivacyCover>
    </UnlockContext>
  );
}
