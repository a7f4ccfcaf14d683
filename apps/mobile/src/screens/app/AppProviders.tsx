import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DependenciesContext } from '../../hooks/use-dependencies';
import type { AppDependencies } from '../../services/dependencies';
import { AppearanceProvider } from './AppearanceProvider';
import { LanguageProvider } from './LanguageProvider';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // The database is local and only this app writes to it: results stay valid until a write invalidates them.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false } },
  });
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <AppearanceProvider>
              <LanguageProvider>{children}</LanguageProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
