// Diyanet's high-latitude rule, reconstructed from its timetables. See docs/calculation.md.
import {MINUTES_PER_DAY, type DayMinutes, type EpochDay} from './epochDay';
import {METHOD_PARAMETERS} from './methods';
import {clamp, interpolateLinear} from './numeric';
import {
  findCrossing,
  getAltitudeRange,
  getSolarNoon,
  HORIZON_ALTITUDE,
  RISING,
  SETTING,
  type SunDirection,
  type SunPath,
} from './sunPath';

export const DIYANET_MIN_LATITUDE = 44.5;
const {fajrAngle: FAJR_ANGLE, offsetMinutes: OFFSET_MINUTES} =
  METHOD_PARAMETERS.DiyanetEurope;
/** The angle that takes exactly one third of the night; other angles are in proportion. */
const REFERENCE_ANGLE = 16;
const TRANSITION_MINUTES = 20;
const MIN_DAY_MINUTES = 5 * 60;
const MAX_DAY_MINUTES = 19 * 60;

const DAYS_PER_YEAR = 365.2422;
const HALF_YEAR_DAYS = 182;
const JUNE_SOLSTICE_1970: EpochDay = 171.8;

/** Limits sunrise or sunset so that the published day and night each last five hours or more. */
export function limitDiyanetHorizon(
  path: SunPath,
  direction: SunDirection,
): DayMinutes {
  // Both limits are centred on the published Dhuhr. Multiplying by `direction` mirrors sunrise onto sunset.
  const getLimit = (epochDay: EpochDay, dayMinutes: number): number =>
    direction * (getSolarNoon({...path, epochDay}) + OFFSET_MINUTES.dhuhr) +
    dayMinutes / 2 -
    OFFSET_MINUTES.maghrib;
  const min = getLimit(path.epochDay, MIN_DAY_MINUTES);
  const max = Math.min(
    getLimit(path.epochDay, MAX_DAY_MINUTES),
    getLimit(findNearestSummerSolstice(path), MAX_DAY_MINUTES),
  );
  const {minutes} = findCrossing(path, HORIZON_ALTITUDE, direction);
  return direction * clamp(direction * minutes, min, max);
}

function getPublishedHorizon(
  path: SunPath,
  direction: SunDirection,
): DayMinutes {
  return (
    limitDiyanetHorizon(path, direction) + direction * OFFSET_MINUTES.maghrib
  );
}

function getNightMinutes(path: SunPath): number {
  return (
    MINUTES_PER_DAY -
    getPublishedHorizon(path, SETTING) +
    getPublishedHorizon(path, RISING)
  );
}

/** One third of the time from Maghrib to Fajr, as a fraction of the time from Maghrib to sunrise. */
function getNightFraction(path: SunPath): number {
  const fajr = findCrossing(path, -FAJR_ANGLE, RISING).minutes;
  const maghrib = getPublishedHorizon(path, SETTING);
  return (fajr + MINUTES_PER_DAY - maghrib) / 3 / getNightMinutes(path);
}

function findNearestSummerSolstice({epochDay, latitude}: SunPath): EpochDay {
  const origin = JUNE_SOLSTICE_1970 + (latitude < 0 ? DAYS_PER_YEAR / 2 : 0);
  const yearCount = Math.round((epochDay - origin) / DAYS_PER_YEAR);
  return Math.round(origin + yearCount * DAYS_PER_YEAR);
}

/** Binary search from `start` towards `end` for the first day that satisfies a monotonic predicate. */
function findFirstDay(
  start: EpochDay,
  end: EpochDay,
  predicate: (epochDay: EpochDay) => boolean,
): EpochDay {
  if (start === end) {
    return start;
  }
  const middle = start + Math.trunc((end - start) / 2);
  return predicate(middle)
    ? findFirstDay(start, middle, predicate)
    : findFirstDay(middle + Math.sign(end - start), end, predicate);
}

/** The earliest Fajr (`RISING`) or latest Isha (`SETTING`). Null outside the summer period. */
export function findDiyanetLimit(
  path: SunPath,
  angle: number,
  direction: SunDirection,
): DayMinutes | null {
  if (Math.abs(path.latitude) < DIYANET_MIN_LATITUDE) {
    return null;
  }
  const getPath = (epochDay: EpochDay): SunPath => ({...path, epochDay});
  const solstice = findNearestSummerSolstice(path);
  const side = path.epochDay < solstice ? -1 : 1;
  const findDayWithFajr = (searchSide: number): EpochDay =>
    findFirstDay(
      solstice,
      solstice + searchSide * HALF_YEAR_DAYS,
      day => getAltitudeRange(getPath(day)).min <= -FAJR_ANGLE,
    );

  const nightFraction =
    (getNightFraction(getPath(findDayWithFajr(-1))) * angle) / REFERENCE_ANGLE;
  const estimateTime = (day: EpochDay): DayMinutes =>
    getPublishedHorizon(getPath(day), direction) +
    direction * nightFraction * getNightMinutes(getPath(day));

  const innerDay = findDayWithFajr(side);
  if (side * (path.epochDay - innerDay) <= 0) {
    return estimateTime(path.epochDay);
  }

  const innerTime = estimateTime(innerDay);
  const outerTime = innerTime - direction * TRANSITION_MINUTES;
  const outerDay = findFirstDay(
    innerDay,
    solstice + side * HALF_YEAR_DAYS,
    day => {
      const {minutes} = findCrossing(getPath(day), -angle, direction);
      return direction * (minutes - outerTime) <= 0;
    },
  );
  return side * (path.epochDay - outerDay) < 0
    ? interpolateLinear(
        innerTime,
        outerTime,
        (path.epochDay - innerDay) / (outerDay - innerDay),
      )
    : null;
}
