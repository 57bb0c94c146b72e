import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {DEVICE_QUERY_KEY} from '../queryClient';

interface ConnectivityState {
  /** Undefined before the first check. */
  isConnected: boolean | undefined;
  checkConnectivity: () => void;
}

/** Checks on mount and on foreground. */
export function useConnectivity(): ConnectivityState {
  const {connectivity} = useServices();
  const {data, refetch} = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'connectivity'],
    queryFn: () => connectivity.isConnected(),
    staleTime: 0,
    gcTime: 0,
  });
  return {isConnected: data, checkConnectivity: () => refetch()};
}
