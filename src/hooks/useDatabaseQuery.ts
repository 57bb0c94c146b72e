import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useServices} from '../contexts/ServicesContext';
import type {Connection} from '../services/db/Database';
import {DATABASE_QUERY_KEY} from './queryClient';

/**
 * Returns the result of `read`, or undefined before the first one. It reads again after
 * each write, but only while the screen is focused. A failure goes to the error boundary.
 */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  read: (connection: Connection) => Promise<Result>,
): Result | undefined {
  const {database} = useServices();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => database.read(read),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
