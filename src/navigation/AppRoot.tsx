import type {InitialState} from '@react-navigation/native';
import {useQueryErrorResetBoundary} from '@tanstack/react-query';
import {type ReactNode, useEffect} from 'react';
import {ConfigurationContext} from '../contexts/ConfigurationContext';
import {useServices} from '../contexts/ServicesContext';
import {usePurchaseUpdates} from '../hooks/entitlement/usePurchaseUpdates';
import {useAppLifecycle} from '../hooks/useAppLifecycle';
import {useConfigurationQuery} from '../hooks/useConfiguration';
import {ErrorBoundary} from '../screens/launch/ErrorBoundary';
import {FailureScreen} from '../screens/launch/FailureScreen';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {RootNavigator} from './RootNavigator';
import {ThemedRoot} from './ThemedRoot';

interface AppRootProps {
  initialNavigationState?: InitialState;
}

/** Leaves time for native start-up and the fade within the splash's limit of 1.5 s. */
const SPLASH_TIMEOUT_MS = 800;

/** Opens the database, then shows the app or the reason that it cannot. */
export function AppRoot({initialNavigationState}: AppRootProps): ReactNode {
  const {deviceLocale, hideNativeSplash} = useServices();
  const {data: configuration, isPending, refetch} = useConfigurationQuery();
  const {reset: resetQueryErrors} = useQueryErrorResetBoundary();
  useAppLifecycle();
  usePurchaseUpdates();

  useEffect(() => {
    const timer = setTimeout(
      hideNativeSplash,
      isPending ? SPLASH_TIMEOUT_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [hideNativeSplash, isPending]);

  return (
    <ThemedRoot
      language={
        configuration?.language ?? deviceLocale.getPreferences().language
      }
      appearance={configuration?.settings.appearance ?? 'system'}>
      {isPending && <LaunchScreen />}
      {!isPending && !configuration && (
        <FailureScreen failure="openFailed" onRetry={refetch} />
      )}
      {configuration && (
        <ConfigurationContext value={configuration}>
          <ErrorBoundary onReset={resetQueryErrors}>
            <RootNavigator initialState={initialNavigationState} />
          </ErrorBoundary>
        </ConfigurationContext>
      )}
    </ThemedRoot>
  );
}
