import {toDegrees, toRadians} from '../geo/angle';
import type {Coordinates} from '../geo/coordinates';
import {calculateAdhanTimes} from './adhanTimes';
import {MINUTES_PER_DAY, type DayMinutes, type EpochDay} from './epochDay';
import {clamp, interpolateLinear} from './numeric';

/** The sun's course over one position, from one solar midnight to the next. */
export interface SunPath extends Coordinates {
  epochDay: EpochDay;
  hasFixedDeclination: boolean;
}

export interface Crossing {
  /** The nearest approach to the altitude when `isReached` is false. */
  minutes: DayMinutes;
  isReached: boolean;
}

interface Ephemeris {
  declination: number;
  /** Apparent noon minus mean noon. */
  noonOffsetMinutes: number;
}

export const RISING = -1;
export const SETTING = 1;
export type SunDirection = typeof RISING | typeof SETTING;

/** Refraction plus the sun's radius (Meeus, Astronomical Algorithms, chapter 15). */
export const HORIZON_ALTITUDE = -50 / 60;
const MINUTES_PER_DEGREE = MINUTES_PER_DAY / 360;
const CROSSING_ITERATIONS = 3;

/** Noon here is at 00:00 UTC, and the latitude's sine equals its cosine. */
const REFERENCE_POSITION: Coordinates = {latitude: 45, longitude: 180};
const ephemerisCache = new Map<EpochDay, Ephemeris>();

/** adhan exports no declination, so this inverts the sunrise equation on its day length. */
function calculateEphemeris(epochDay: EpochDay): Ephemeris {
  const {sunrise, noon, sunset} = calculateAdhanTimes(
    epochDay,
    REFERENCE_POSITION,
  );
  const cosine = Math.cos(
    toRadians((sunset - sunrise) / 2 / MINUTES_PER_DEGREE),
  );
  const horizonTerm = Math.SQRT2 * Math.sin(toRadians(HORIZON_ALTITUDE));
  return {
    declination: toDegrees(
      Math.asin(horizonTerm / Math.hypot(1, cosine)) - Math.atan(cosine),
    ),
    noonOffsetMinutes: noon,
  };
}

function getEphemeris(epochDay: EpochDay): Ephemeris {
  const ephemeris =
    ephemerisCache.get(epochDay) ?? calculateEphemeris(epochDay);
  ephemerisCache.set(epochDay, ephemeris);
  return ephemeris;
}

function interpolateEphemeris(
  path: SunPath,
  minutes: DayMinutes,
  field: keyof Ephemeris,
): number {
  const time =
    path.epochDay + (path.hasFixedDeclination ? 0 : minutes / MINUTES_PER_DAY);
  const epochDay = Math.floor(time);
  return interpolateLinear(
    getEphemeris(epochDay)[field],
    getEphemeris(epochDay + 1)[field],
    time - epochDay,
  );
}

export function getSolarNoon(path: SunPath): DayMinutes {
  const meanNoon = MINUTES_PER_DAY / 2 - path.longitude * MINUTES_PER_DEGREE;
  return meanNoon + interpolateEphemeris(path, meanNoon, 'noonOffsetMinutes');
}

export function getNoonDeclination(path: SunPath): number {
  return interpolateEphemeris(path, getSolarNoon(path), 'declination');
}

/** The sun's altitude in degrees at solar midnight and at noon. */
export function getAltitudeRange(path: SunPath): {min: number; max: number} {
  const declination = getNoonDeclination(path);
  return {
    min: Math.abs(path.latitude + declination) - 90,
    max: 90 - Math.abs(path.latitude - declination),
  };
}

/** Solves the hour-angle equation (Meeus 15.1), iterating on the declination at the result. */
export function findCrossing(
  path: SunPath,
  altitude: number,
  direction: SunDirection,
): Crossing {
  const noon = getSolarNoon(path);
  const latitude = toRadians(path.latitude);
  let minutes = noon;
  let cosine = 0;
  for (let iteration = 0; iteration < CROSSING_ITERATIONS; iteration += 1) {
    const declination = toRadians(
      interpolateEphemeris(path, minutes, 'declination'),
    );
    cosine =
      (Math.sin(toRadians(altitude)) -
        Math.sin(latitude) * Math.sin(declination)) /
      (Math.cos(latitude) * Math.cos(declination));
    const hourAngle = toDegrees(Math.acos(clamp(cosine, -1, 1)));
    minutes = noon + direction * hourAngle * MINUTES_PER_DEGREE;
  }
  return {minutes, isReached: Math.abs(cosine) <= 1};
}
