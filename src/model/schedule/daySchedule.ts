import {
  isLocalDate,
  splitLocalDate,
  type LocalDate,
} from '../calendar/localDate';
import {getUtcOffsetMinutes} from '../calendar/timeZone';
import type {GeoLocation} from '../geo/coordinates';
import {
  convertDateToEpochDay,
  convertMinutesToInstant,
  MINUTES_PER_DAY,
  type DayMinutes,
  type EpochDay,
} from './epochDay';
import {calculateEventTimes} from './eventTimes';
import type {EstimateReason} from './highLatitude';
import type {ScheduleEvent} from './methods';
import {clamp} from './numeric';
import {getOffsetMinutes} from './offsets';
import {mapPrayers} from './prayer';
import {assertCalculationSettings, type CalculationSettings} from './settings';

export interface DaySchedule {
  date: LocalDate;
  /** Whole minutes in strictly increasing order. Maghrib and Isha can fall after midnight. */
  times: Record<ScheduleEvent, Date>;
  /** Why each time is an estimate, or null when it is not one. */
  estimates: Record<ScheduleEvent, EstimateReason | null>;
}

function mapEvents<Value>(
  getValue: (event: ScheduleEvent) => Value,
): Record<ScheduleEvent, Value> {
  const {fajr, ...laterPrayers} = mapPrayers(getValue);
  return {fajr, sunrise: getValue('sunrise'), ...laterPrayers};
}

/**
 * The solar day whose noon falls on `date`. The two differ in zones across the antimeridian
 * from their longitude. One offset serves the whole year, so no clock change repeats a day.
 */
function findSolarEpochDay(date: LocalDate, location: GeoLocation): EpochDay {
  const yearStart = new Date(Date.UTC(splitLocalDate(date).year, 0));
  const zoneOffsetDays =
    getUtcOffsetMinutes(yearStart, location.timeZone) / MINUTES_PER_DAY;
  return (
    convertDateToEpochDay(date) -
    Math.round(zoneOffsetDays - location.longitude / 360)
  );
}

/** Keeps the times a minute apart and between the solar midnights, which orders consecutive days too. */
function enforceOrder(
  times: Record<ScheduleEvent, DayMinutes>,
  noon: DayMinutes,
): Record<ScheduleEvent, DayMinutes> {
  const earliest = Math.round(noon) - MINUTES_PER_DAY / 2 + 1;
  const latest = Math.round(noon) + MINUTES_PER_DAY / 2 - 1;
  const {dhuhr} = times;
  const sunrise = clamp(times.sunrise, earliest + 1, dhuhr - 1);
  const maghrib = clamp(times.maghrib, dhuhr + 2, latest - 1);
  return {
    fajr: clamp(times.fajr, earliest, sunrise - 1),
    sunrise,
    dhuhr,
    asr: clamp(times.asr, dhuhr + 1, maghrib - 1),
    maghrib,
    isha: clamp(times.isha, maghrib + 1, latest),
  };
}

/** @throws RangeError when `date` or a field of `settings` is invalid. */
export function calculateDaySchedule(
  date: LocalDate,
  settings: CalculationSettings,
): DaySchedule {
  if (!isLocalDate(date)) {
    throw new RangeError(`date must be a valid YYYY-MM-DD date, got "${date}"`);
  }
  assertCalculationSettings(settings);

  const epochDay = findSolarEpochDay(date, settings.location);
  const events = calculateEventTimes(date, epochDay, settings);
  const offsetMinutes = getOffsetMinutes(settings);
  const adjustments: Partial<Record<ScheduleEvent, number>> =
    settings.adjustments ?? {};
  const minutes = enforceOrder(
    mapEvents(
      event =>
        Math.round(events[event].minutes + offsetMinutes[event]) +
        (adjustments[event] ?? 0),
    ),
    events.dhuhr.minutes,
  );
  return {
    date,
    times: mapEvents(event =>
      convertMinutesToInstant(epochDay, minutes[event]),
    ),
    estimates: mapEvents(event => events[event].estimateReason ?? null),
  };
}
