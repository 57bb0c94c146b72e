import type {ClockTime} from '../calendar/clockTime';
import {addMinutes, countMinutesBetween} from '../calendar/duration';
import {addDays, type LocalDate} from '../calendar/localDate';
import {createInstant} from '../calendar/timeZone';
import type {Flight} from '../flight';
import {getSector} from '../geo/angle';
import type {NamedLocation} from '../location/namedLocation';

export interface FlightEndpoint {
  location: NamedLocation;
  /** The IATA code. Null for a city. */
  airportCode: string | null;
}

/** A flight as its ticket states it: the departure is in the zone of `origin`. */
export interface FlightPlan {
  origin: FlightEndpoint;
  destination: FlightEndpoint;
  departureDate: LocalDate;
  departureTime: ClockTime;
  durationMinutes: number;
}

/** Sectors of 45°, clockwise from the aircraft's nose. */
const CABIN_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;
type CabinDirection = (typeof CABIN_DIRECTIONS)[number];

const DEPARTURE_RANGE_DAYS = 366;
const PRE_DEPARTURE_MINUTES = 3 * 60;

export function createFlight(plan: FlightPlan): Flight {
  const origin = plan.origin.location;
  return {
    origin,
    destination: plan.destination.location,
    departsAt: createInstant(
      plan.departureDate,
      plan.departureTime,
      origin.timeZone,
    ),
    durationMinutes: plan.durationMinutes,
  };
}

export function getArrivalTime({departsAt, durationMinutes}: Flight): Date {
  return addMinutes(departsAt, durationMinutes);
}

/** True from three hours before take-off until landing. */
export function isFlightCurrent(flight: Flight, now: Date): boolean {
  const elapsedMinutes = countMinutesBetween(flight.departsAt, now);
  return (
    elapsedMinutes >= -PRE_DEPARTURE_MINUTES &&
    elapsedMinutes <= flight.durationMinutes
  );
}

/** From 0 at take-off to 1 at landing. Null on the ground. */
export function getFlownFraction(flight: Flight, now: Date): number | null {
  const fraction =
    countMinutesBetween(flight.departsAt, now) / flight.durationMinutes;
  return fraction >= 0 && fraction < 1 ? fraction : null;
}

export function getDepartureDateLimits(today: LocalDate): {
  minimumDate: LocalDate;
  maximumDate: LocalDate;
} {
  return {
    minimumDate: addDays(today, -DEPARTURE_RANGE_DAYS),
    maximumDate: addDays(today, DEPARTURE_RANGE_DAYS),
  };
}

/** `relativeAngle` is in degrees clockwise from the aircraft's nose. */
export function getCabinDirection(relativeAngle: number): CabinDirection {
  return getSector(CABIN_DIRECTIONS, relativeAngle);
}
