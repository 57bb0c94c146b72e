import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {NamedLocation} from '../../model/location/namedLocation';
import type {Coordinates} from '../../model/schedule';
import {resolveLocation} from '../../services/location/resolveLocation';

export function useResolveLocation(): UseMutationResult<
  NamedLocation,
  Error,
  Coordinates
> {
  return useMutation({
    mutationFn: (coordinates: Coordinates) => resolveLocation(coordinates),
    throwOnError: true,
  });
}
