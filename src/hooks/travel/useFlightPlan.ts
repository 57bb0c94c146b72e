import type {FlightPlan} from '../../model/travel/flightPlan';
import {readFlightPlan} from '../../services/db/queries/travelCache';
import {
  removeFlightPlan,
  saveFlightPlan,
} from '../../services/travel/flightStorage';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useWrite, type Write} from '../useWrite';

/** Undefined while loading, and null when no flight is stored. */
export function useFlightPlan(): FlightPlan | null | undefined {
  return useDatabaseQuery(['flightPlan'], readFlightPlan);
}

export function useSaveFlightPlan(): Write<FlightPlan> {
  return useWrite(saveFlightPlan);
}

export function useRemoveFlightPlan(): Write {
  return useWrite(removeFlightPlan);
}
