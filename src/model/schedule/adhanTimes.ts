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
  maghrib?: number;
  isha?: number;
}

/** NaN where adhan finds no such event. */
type AdhanTimes = Record<
  'fajr' | 'sunrise' | 'noon' | 'sunset' | 'maghrib' | 'isha',
  DayMinutes
>;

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
  const times = new PrayerTimes(position, deviceNoon, parameters);
  return {
    fajr: convertInstantToMinutes(epochDay, times.fajr),
    sunrise: convertInstantToMinutes(epochDay, times.sunrise),
    noon: convertInstantToMinutes(epochDay, times.dhuhr),
    sunset: convertInstantToMinutes(epochDay, times.sunset),
    maghrib: convertInstantToMinutes(epochDay, times.maghrib),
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
    new UnclampedParameters(
      'Other',
      angles?.fajr,
      angles?.isha,
      0,
      angles?.maghrib,
    ),
  );
}

/** The Moonsighting Committee's earliest Fajr and latest Isha for the latitude and season. */
export function calculateSeasonalTwilight(
  epochDay: EpochDay,
  position: Coordinates,
): Pick<AdhanTimes, 'fajr' | 'isha'> {
  // With no angle to solve, adhan returns the seasonal bound itself.
  return runAdhan(
    epochDay,
    position,
    new UnclampedParameters('MoonsightingCommittee', NaN, NaN),
  );
}
