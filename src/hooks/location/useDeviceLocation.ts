import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {NamedLocation} from '../../model/location/namedLocation';
import type {PositionFailure} from '../../model/location/position';
import {locateDevice} from '../../services/location/resolveLocation';

interface DeviceLocation {
  requestLocation: () => void;
  isLocating: boolean;
  failure: PositionFailure | null;
}

export function useDeviceLocation(
  onFound: (location: NamedLocation) => void,
): DeviceLocation {
  const services = useServices();
  const {mutate, data, isPending, isError} = useMutation({
    mutationFn: () => locateDevice(services),
  });
  const status = isError ? 'unavailable' : data?.status;
  return {
    requestLocation: () =>
      mutate(undefined, {
        onSuccess: result => {
          if (result.status === 'found') {
            onFound(result.location);
          }
        },
      }),
    isLocating: isPending,
    failure: status === undefined || status === 'found' ? null : status,
  };
}
