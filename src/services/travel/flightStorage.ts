import type {FlightPlan} from '../../model/travel/flightPlan';
import {deleteFlightPlan, replaceFlightPlan} from '../db/queries/travelCache';
import type {Services} from '../Services';

export function saveFlightPlan(
  {clock, database}: Services,
  plan: FlightPlan,
): Promise<void> {
  return database.write(connection =>
    replaceFlightPlan(connection, plan, clock.getNow()),
  );
}

export function removeFlightPlan({database}: Services): Promise<void> {
  return database.write(deleteFlightPlan);
}
