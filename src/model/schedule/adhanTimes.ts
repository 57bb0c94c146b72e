// The only importer of adhan. It returns unrounded times with no offset or night limit.
import {CalculationParameters, PrayerTimes, Rounding} from 'adhan';
import type {Coordinates} from '../geo/coordinates';
import {
  convertInstantToMinutes,
  type DayMinutes,
  type EpochDay,
} from './epochDay';

/** Degrees below the horizon. */
export interface TwilightAngles {
  fajr: number;
  isha?: number;
}

/** NaN where adhan finds no such event. */
type AdhanTimes = Record<
  'fajr' | 'sunrise' | 'noon' | 'sunset' | 'isha',
  DayMinutes
>;

/** adhan treats -180 as 180, whose solar day is one day earlier. */
const MIN_LONGITUDE = -179.9999;

/** The value of the Moonsighting Committee's curves at latitude 0. */
const EQUATORIAL_TWILIGHT_MINUTES = 75;

/** Each of adhan's high-latitude rules is a clamp, which hides whether the sun reaches an angle. */
class UnclampedParameters extends CalculationParameters {
  override rounding = Rounding.None;

  override nightPortions(): {fajr: number; isha: number} {
    return {fajr: NaN, isha: NaN};
  }
}

function runAdhan(
  epochDay: EpochDay,
  position: Coordinates,
  parameters: CalculationParameters,
): AdhanTimes {
  // adhan reads the date in the device's zone, where a clock change can skip midnight but not noon.
  const deviceNoon = new Date(1970, 0, 1 + epochDay, 12);
  const longitude = Math.max(position.longitude, MIN_LONGITUDE);
  const times = new PrayerTimes(
    {latitude: position.latitude, longitude},
    deviceNoon,
    parameters,
  );
  return {
    fajr: convertInstantToMinutes(epochDay, times.fajr),
    sunrise: convertInstantToMinutes(epochDay, times.sunrise),
    noon: convertInstantToMinutes(epochDay, times.dhuhr),
    sunset: convertInstantToMinutes(epochDay, times.sunset),
    isha: convertInstantToMinutes(epochDay, times.isha),
  };
}

export function calculateAdhanTimes(
  epochDay: EpochDay,
  position: Coordinates,
  angles?: TwilightAngles,
): AdhanTimes {
  return runAdhan(
    epochDay,
    position,
    new UnclampedParameters('Other', angles?.fajr, angles?.isha),
  );
}

/** The Moonsighting Committee's longest morning and evening twilight, in minutes, for the season. */
export function calculateSeasonalTwilight(
  epochDay: EpochDay,
  latitude: number,
): {fajr: number; isha: number} {
  // adhan needs a sunrise to apply the curves. They are linear in latitude, so they are read
  // at half the latitude, where the sun always rises. Without angles, adhan applies only them.
  const {fajr, sunrise, sunset, isha} = runAdhan(
    epochDay,
    {latitude: latitude / 2, longitude: 0},
    new UnclampedParameters('MoonsightingCommittee', NaN, NaN),
  );
  return {
    fajr: 2 * (sunrise - fajr) - EQUATORIAL_TWILIGHT_MINUTES,
    isha: 2 * (isha - sunset) - EQUATORIAL_TWILIGHT_MINUTES,
  };
}
