import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../contexts/ServicesContext';
import {DEVICE_QUERY_KEY} from './queryClient';
import {useWrite} from './useWrite';

interface Flag {
  /** Undefined while loading, and null when unset. */
  value: string | null | undefined;
  setValue: (value: string) => void;
}

export function useFlag(key: string): Flag {
  const {flagStore} = useServices();
  const queryClient = useQueryClient();
  const queryKey = [DEVICE_QUERY_KEY, 'flag', key];
  const {data} = useQuery({queryKey, queryFn: () => flagStore.getItem(key)});
  const {mutate} = useWrite(async (_services, value: string) => {
    await flagStore.setItem(key, value);
    queryClient.setQueryData(queryKey, value);
  });
  return {value: data, setValue: mutate};
}
