import {toDegrees, toRadians} from '../geo/angle';
import {calculateAdhanTimes, type TwilightAngles} from './adhanTimes';
import type {DayMinutes} from './epochDay';
import {clamp} from './numeric';
import type {Madhab} from './settings';
import {
  findCrossing,
  getAltitudeRange,
  getNoonDeclination,
  HORIZON_ALTITUDE,
  RISING,
  SETTING,
  type Crossing,
  type SunDirection,
  type SunPath,
} from './sunPath';

/** A day's astronomical events, before any high-latitude rule, offset or rounding. */
export interface SolarDay {
  path: SunPath;
  fajr: Crossing;
  sunrise: DayMinutes;
  noon: DayMinutes;
  sunset: DayMinutes;
  /** Sunset when the method has no Isha angle. */
  isha: Crossing;
}

const SHADOW_FACTORS: Record<Madhab, number> = {Shafi: 1, Hanafi: 2};

/** adhan applies one Newton step, which diverges this close to the sun's extreme altitudes. */
const DIVERGENCE_MARGIN_DEGREES = 3;

/** Asr needs a noon shadow. */
const MIN_NOON_ALTITUDE = 1;
/** Leaves about an hour of night for Maghrib, Isha and Fajr. */
const MAX_MIDNIGHT_ALTITUDE = HORIZON_ALTITUDE - 0.25;

/** The latitude nearest to the path's own at which the sun clearly rises and sets. */
export function findNearestLatitude(path: SunPath): number {
  const declination = getNoonDeclination(path);
  const noonLimit = 90 - MIN_NOON_ALTITUDE;
  const midnightLimit = 90 + MAX_MIDNIGHT_ALTITUDE;
  return clamp(
    path.latitude,
    Math.max(declination - noonLimit, -declination - midnightLimit),
    Math.min(declination + noonLimit, -declination + midnightLimit),
  );
}

/** adhan takes the noon shadow at 00:00 UTC, which is minutes off far from the equator. */
export function calculateAsr(path: SunPath, madhab: Madhab): DayMinutes {
  const noonShadow = 1 / Math.tan(toRadians(getAltitudeRange(path).max));
  const altitude = toDegrees(
    Math.atan(1 / (noonShadow + SHADOW_FACTORS[madhab])),
  );
  return findCrossing(path, altitude, SETTING).minutes;
}

export function calculateSolarDay(
  path: SunPath,
  angles: TwilightAngles,
): SolarDay {
  const times = calculateAdhanTimes(path.epochDay, path, angles);
  const {min, max} = getAltitudeRange(path);

  function verifyCrossing(
    minutes: DayMinutes,
    altitude: number,
    direction: SunDirection,
  ): Crossing {
    const isStable =
      Math.min(altitude - min, max - altitude) > DIVERGENCE_MARGIN_DEGREES;
    return isStable && !path.hasFixedDeclination
      ? {minutes, isReached: true}
      : findCrossing(path, altitude, direction);
  }

  const sunset = verifyCrossing(times.sunset, HORIZON_ALTITUDE, SETTING);
  return {
    path,
    fajr: verifyCrossing(times.fajr, -angles.fajr, RISING),
    sunrise: verifyCrossing(times.sunrise, HORIZON_ALTITUDE, RISING).minutes,
    noon: times.noon,
    sunset: sunset.minutes,
    isha: angles.isha
      ? verifyCrossing(times.isha, -angles.isha, SETTING)
      : sunset,
  };
}
