import type {InitialState} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ServicesContext} from './src/contexts/ServicesContext';
import {createQueryClient} from './src/hooks/queryClient';
import {AppRoot} from './src/navigation/AppRoot';
import type {Services} from './src/services/Services';

interface AppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

export function App({services, initialNavigationState}: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <services.SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <AppRoot initialNavigationState={initialNavigationState} />
          </QueryClientProvider>
        </ServicesContext>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
