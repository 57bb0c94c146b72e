import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {refreshSchedules} from '../services/scheduling/refreshSchedules';
import {useSynchronizationStore} from '../stores/synchronizationStore';
import {DATABASE_QUERY_KEY, DEVICE_QUERY_KEY} from './queryClient';
import {isConfigurationQuery} from './useConfiguration';

/** Keeps queries and schedules current: after each write, at launch and on foreground. */
export function useAppLifecycle(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    function invalidateQueries(keyPrefix: string): Promise<void> {
      return queryClient.invalidateQueries({queryKey: [keyPrefix]});
    }

    async function runRefresh(): Promise<void> {
      useSynchronizationStore.setState(await refreshSchedules(services));
    }

    const removeWriteListener = services.database.addWriteListener(scope =>
      queryClient.invalidateQueries({
        queryKey: [DATABASE_QUERY_KEY],
        predicate: query => scope === 'all' || !isConfigurationQuery(query),
      }),
    );
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        invalidateQueries(DATABASE_QUERY_KEY);
        invalidateQueries(DEVICE_QUERY_KEY);
        runRefresh();
      }
    });
    // Deferred, so that the first screen shows its data before a week is planned.
    const launchTimer = setTimeout(runRefresh, 0);
    return () => {
      removeWriteListener();
      subscription.remove();
      clearTimeout(launchTimer);
    };
  }, [queryClient, services]);
}
