import {useMemo} from 'react';
import {
  estimateFlightPrayers,
  type Flight,
  type FlightPrayer,
} from '../../model/flight';
import {type Method, suggestCalculationSettings} from '../../model/schedule';
import {createFlight, type FlightPlan} from '../../model/travel/flightPlan';
import {useConfiguration} from '../useConfiguration';

interface FlightEstimate {
  flight: Flight;
  prayers: FlightPrayer[];
  method: Method;
}

/** Uses the user's settings, or those suggested for the origin until a location is set. */
export function useFlightEstimate(plan: FlightPlan): FlightEstimate {
  const {calculation} = useConfiguration();
  return useMemo(() => {
    const flight = createFlight(plan);
    const settings = calculation ?? suggestCalculationSettings(flight.origin);
    return {
      flight,
      prayers: estimateFlightPrayers(flight, settings),
      method: settings.method,
    };
  }, [plan, calculation]);
}
