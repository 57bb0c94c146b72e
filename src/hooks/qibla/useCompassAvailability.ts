import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {DEVICE_QUERY_KEY} from '../queryClient';

/** Undefined while loading. */
export function useCompassAvailability(): boolean | undefined {
  const {compass} = useServices();
  const {data, isError} = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'compassAvailability'],
    queryFn: () => compass.isAvailable(),
  });
  return isError ? false : data;
}
