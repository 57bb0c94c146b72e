import {
  assertCoordinates,
  type Coordinates,
  type GeoLocation,
} from '../geo/coordinates';
import {
  calculateBearing,
  calculateDistanceKm,
  interpolateGreatCircle,
} from '../geo/greatCircle';

export const MAX_FLIGHT_DURATION_MINUTES = 24 * 60;
/** Endpoints closer than this define no direction of travel. */
const MIN_ROUTE_DISTANCE_KM = 1;

export interface Flight {
  origin: GeoLocation;
  destination: GeoLocation;
  departsAt: Date;
  durationMinutes: number;
}

export function assertFlight({
  origin,
  destination,
  departsAt,
  durationMinutes,
}: Flight): void {
  assertCoordinates(origin);
  assertCoordinates(destination);
  if (Number.isNaN(departsAt.getTime())) {
    throw new RangeError('departsAt must be a valid Date');
  }
  if (!(
    durationMinutes > 0 && durationMinutes <= MAX_FLIGHT_DURATION_MINUTES
  )) {
    throw new RangeError(
      `durationMinutes must be above 0 and at most ${MAX_FLIGHT_DURATION_MINUTES}, got ${durationMinutes}`,
    );
  }
}

/** Linear in elapsed time along the great circle. */
export function getFlightPosition(
  flight: Flight,
  elapsedMinutes: number,
): Coordinates {
  return interpolateGreatCircle(
    flight.origin,
    flight.destination,
    elapsedMinutes / flight.durationMinutes,
  );
}

/** Degrees clockwise from true north. Null when the flight returns to its origin. */
export function getFlightHeading(
  flight: Flight,
  elapsedMinutes: number,
): number | null {
  if (
    calculateDistanceKm(flight.origin, flight.destination) <
    MIN_ROUTE_DISTANCE_KM
  ) {
    return null;
  }
  return calculateBearing(
    getFlightPosition(flight, elapsedMinutes),
    getFlightPosition(flight, elapsedMinutes + 1),
  );
}
