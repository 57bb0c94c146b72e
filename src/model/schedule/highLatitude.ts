import {calculateSeasonalTwilight} from './adhanTimes';
import {DIYANET_MIN_LATITUDE, findDiyanetLimit} from './diyanetRule';
import {
  convertDateToEpochDay,
  MINUTES_PER_DAY,
  type DayMinutes,
} from './epochDay';
import type {MethodParameters} from './methods';
import {getMethodParameters, type CalculationSettings} from './settings';
import {calculateSolarDay, type SolarDay} from './solarDay';
import {RISING, SETTING} from './sunPath';

/**
 * - `persistentTwilight`: the sun does not reach the method's angle that night.
 * - `nightLimit`: the event occurs, but the high-latitude rule limits how early or late it is.
 * - `dayLimit`: the method's limit on the day's length moves sunrise or Maghrib.
 * - `nearestLatitude`: the sun does not clearly rise or set that day.
 */
export type EstimateReason =
  'persistentTwilight' | 'nightLimit' | 'dayLimit' | 'nearestLatitude';

export interface EventTime {
  minutes: DayMinutes;
  estimateReason?: EstimateReason;
}

export const TWILIGHT_DIRECTIONS = {fajr: RISING, isha: SETTING} as const;
export type TwilightPrayer = keyof typeof TWILIGHT_DIRECTIONS;

/** From this latitude the Moonsighting Committee limits twilight to one seventh of the night. */
const MOONSIGHTING_SEVENTH_LATITUDE = 55;
const JUNE_SOLSTICE = convertDateToEpochDay('2025-06-21');
const DECEMBER_SOLSTICE = convertDateToEpochDay('2025-12-21');
/** Covers the variation of the solstice's declination between years. */
const SOLSTICE_MARGIN_DEGREES = 0.02;

/** Applies the seasonal curves and the high-latitude rule of `parameters` to Fajr or Isha. */
export function resolveTwilight(
  day: SolarDay,
  prayer: TwilightPrayer,
  angle: number,
  {highLatitudeRule = 'seventhOfNight', hasSeasonalTwilight}: MethodParameters,
): EventTime {
  // Durations run from sunrise or sunset into the night, so Fajr and Isha share the arithmetic.
  const {path} = day;
  const direction = TWILIGHT_DIRECTIONS[prayer];
  const horizon = prayer === 'fajr' ? day.sunrise : day.sunset;
  const getDuration = (minutes: DayMinutes | null): number =>
    minutes === null ? Infinity : direction * (minutes - horizon);
  const nightMinutes = MINUTES_PER_DAY - 2 * Math.abs(horizon - day.noon);
  const {isReached} = day[prayer];

  function getMaxDuration(): number {
    switch (highLatitudeRule) {
      case 'seventhOfNight':
        return isReached ? Infinity : nightMinutes / 7;
      case 'middleOfNight':
        return isReached ? Infinity : nightMinutes / 2;
      case 'twilightAngle':
        return (nightMinutes * angle) / 60;
      case 'moonsighting':
        return Math.abs(path.latitude) < MOONSIGHTING_SEVENTH_LATITUDE
          ? Infinity
          : nightMinutes / 7;
      case 'diyanet':
        return getDuration(findDiyanetLimit(path, angle, direction));
    }
  }

  const isSeasonal =
    hasSeasonalTwilight && (isReached || highLatitudeRule === 'moonsighting');
  const duration = Math.min(
    getDuration(day[prayer].minutes),
    isSeasonal
      ? calculateSeasonalTwilight(path.epochDay, path.latitude)[prayer]
      : Infinity,
  );
  const maxDuration = getMaxDuration();
  const minutes = horizon + direction * Math.min(duration, maxDuration);
  if (!isReached) {
    return {minutes, estimateReason: 'persistentTwilight'};
  }
  // The Moonsighting Committee's limits define its ordinary times.
  return maxDuration < duration && highLatitudeRule !== 'moonsighting'
    ? {minutes, estimateReason: 'nightLimit'}
    : {minutes};
}

/** What the twilight-angle rule, the first to act, does to the deeper twilight on the shortest night. */
function findSolsticeEstimateReason(
  settings: CalculationSettings,
): EstimateReason | undefined {
  const {latitude, longitude} = settings.location;
  const parameters = getMethodParameters(settings);
  const {fajrAngle, isha} = parameters;
  const angle =
    Math.max(fajrAngle, isha.kind === 'angle' ? isha.angle : 0) +
    SOLSTICE_MARGIN_DEGREES;
  const epochDay = latitude < 0 ? DECEMBER_SOLSTICE : JUNE_SOLSTICE;
  const day = calculateSolarDay(
    {latitude, longitude, epochDay, hasFixedDeclination: false},
    {fajr: angle},
  );
  return resolveTwilight(day, 'fajr', angle, {
    ...parameters,
    highLatitudeRule: 'twilightAngle',
    hasSeasonalTwilight: false,
  }).estimateReason;
}

/** Whether the method's twilight lasts all night on some date of the year. */
function hasPersistentTwilight(settings: CalculationSettings): boolean {
  return findSolsticeEstimateReason(settings) === 'persistentTwilight';
}

/** Whether the method falls back to one seventh of the night here, which moves Fajr by hours overnight. */
export function hasTwilightDiscontinuity(
  settings: CalculationSettings,
): boolean {
  return (
    getMethodParameters(settings).highLatitudeRule === undefined &&
    hasPersistentTwilight(settings)
  );
}

/** Whether the choice of rule can change a time on some date of the year. */
export function isHighLatitudeRuleRelevant(
  settings: CalculationSettings,
): boolean {
  switch (getMethodParameters(settings).highLatitudeRule) {
    case 'diyanet':
      return Math.abs(settings.location.latitude) >= DIYANET_MIN_LATITUDE;
    case 'moonsighting':
      return hasPersistentTwilight(settings);
    default:
      return findSolsticeEstimateReason(settings) !== undefined;
  }
}
