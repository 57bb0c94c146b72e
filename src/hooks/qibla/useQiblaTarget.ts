import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Coordinates} from '../../model/geo/coordinates';
import {
  calculateQiblaTarget,
  type QiblaTarget,
} from '../../model/qibla/qiblaTarget';

/** Keeps its identity until `position` changes. */
export function useQiblaTarget(position: Coordinates): QiblaTarget {
  const {clock} = useServices();
  return useMemo(
    () => calculateQiblaTarget(position, clock.getNow()),
    [position, clock],
  );
}
