import {useCallback} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {synchronizeSchedules} from '../services/scheduling/synchronizeSchedules';
import {useSynchronizationStore} from '../stores/synchronizationStore';

/** Returns a function that rebuilds the schedules and publishes the result to the screens. */
export function useSynchronizeSchedules(): () => Promise<void> {
  const services = useServices();
  return useCallback(async () => {
    useSynchronizationStore.setState(await synchronizeSchedules(services));
  }, [services]);
}
