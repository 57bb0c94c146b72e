import {addMinutes} from '../calendar/duration';
import {getAngleDifference} from '../geo/angle';
import type {Coordinates} from '../geo/coordinates';
import {findTimeZone} from '../geo/region';
import {calculateQiblaBearing} from '../qibla/bearing';
import type {CalculationSettings, PrayerOccurrence} from '../schedule';
import {assertFlight, getFlightHeading, type Flight} from './flight';
import {resolveSequenceIndex, sampleFlight, type FlightSample} from './samples';

/** An eastward crossing of the date line repeats a date, so `date` and `prayer` are not a unique key. */
export interface FlightPrayer extends PrayerOccurrence {
  position: Coordinates;
  minutesAfterTakeoff: number;
  /** The IANA zone at `position`. */
  timeZone: string;
  /**
   * Degrees from the aircraft's nose to the Qibla, in [-180, 180), positive to the right.
   * Null when the flight returns to its origin.
   */
  relativeQiblaAngle: number | null;
}

function createFlightPrayer(
  flight: Flight,
  sequenceIndex: number,
  sample: FlightSample,
): FlightPrayer {
  const {elapsedMinutes, position} = sample;
  const heading = getFlightHeading(flight, elapsedMinutes);
  return {
    ...resolveSequenceIndex(sequenceIndex, sample),
    startsAt: addMinutes(flight.departsAt, elapsedMinutes),
    position,
    minutesAfterTakeoff: elapsedMinutes,
    timeZone: findTimeZone(position),
    relativeQiblaAngle:
      heading === null
        ? null
        : getAngleDifference(heading, calculateQiblaBearing(position)),
  };
}

/**
 * The prayers that start on the ground below the aircraft, in chronological order. One that
 * starts twice, because the aircraft outruns the sun, is listed at its first start.
 *
 * @throws RangeError when a field of `flight` is invalid.
 */
export function estimateFlightPrayers(
  flight: Flight,
  settings: CalculationSettings,
): FlightPrayer[] {
  assertFlight(flight);
  const prayers = new Map<number, FlightPrayer>();
  let pendingIndex = Infinity;
  for (const sample of sampleFlight(flight, settings)) {
    for (
      let index = pendingIndex;
      index < sample.nextSequenceIndex;
      index += 1
    ) {
      if (!prayers.has(index)) {
        prayers.set(index, createFlightPrayer(flight, index, sample));
      }
    }
    pendingIndex = sample.nextSequenceIndex;
  }
  return [...prayers.values()];
}
