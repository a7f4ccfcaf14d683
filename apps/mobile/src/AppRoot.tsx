import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './screens/app/AppProviders';
import type { AppDependencies } from './services/dependencies';

// A custom entry point bypasses the router's splash hold. StartupGate hides the splash.
void preventAutoHideAsync();

const routeContext = require.context('../app');

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
