import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { UiProvider } from './components/UiProvider';
import type { Services } from './createServices';
import { createQueryClient, invalidateTables } from './hooks/queryClient';
import { DeviceContext } from './hooks/useDevice';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGate } from './screens/lock/AppLockGate';
import { StartupScreen } from './screens/startup/StartupScreen';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const appearance = useStore(services.preferences, (preferences) => preferences.appearance);
  const status = useStore(services.startup.store, (startup) => startup.status);

  useEffect(
    () =>
      services.database.subscribe(
        (changedTables) => void invalidateTables(queryClient, changedTables),
      ),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <DeviceContext value={services.device}>
        <I18nextProvider i18n={services.i18n}>
          <QueryClientProvider client={queryClient}>
            <UiProvider appearance={appearance}>
              {status === 'ready' ? (
                <AppLockGate>
                  <RootNavigator />
                </AppLockGate>
              ) : (
                <StartupScreen status={status} onRetry={services.startup.retry} />
              )}
            </UiProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </DeviceContext>
    </ServicesContext>
  );
}
