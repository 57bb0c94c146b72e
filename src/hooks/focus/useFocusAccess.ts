import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {FocusAccess} from '../../model/focus';
import {checkFocusAccess} from '../../services/focus/focusOperations';
import {DEVICE_QUERY_KEY} from '../queryClient';
import {useSynchronizeSchedules} from '../useSynchronizeSchedules';

const ACCESS_QUERY_KEY = [DEVICE_QUERY_KEY, 'focusAccess'];

export function useFocusAccess(): UseQueryResult<FocusAccess> {
  const services = useServices();
  return useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => checkFocusAccess(services),
    // A retry would replace Setup's form with its skeleton, and so remount it in a loop.
    retryOnMount: false,
  });
}

/** Returns a function that queries access again and rebuilds the schedules. It never rejects. */
export function useRefreshFocus(): () => Promise<void> {
  const queryClient = useQueryClient();
  const synchronizeSchedules = useSynchronizeSchedules();
  return async () => {
    await queryClient.invalidateQueries({queryKey: ACCESS_QUERY_KEY});
    await synchronizeSchedules();
  };
}
