import {QueryClient} from '@tanstack/react-query';

/** Prefix of the queries that are refetched after every write and on foreground. */
export const DATABASE_QUERY_KEY = 'database';
/** Prefix of the queries of device state, such as permissions, that are refetched on foreground. */
export const DEVICE_QUERY_KEY = 'device';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries are local, so none waits for a network connection.
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always'},
    },
  });
}
