import {addMinutes} from '../calendar/duration';
import {addDays, getIsoWeekday, type LocalDate} from '../calendar/localDate';
import {createInstant, getLocalDate} from '../calendar/timeZone';
import type {PrayerKey} from '../logging/prayerLog';
import {type CalculationSettings, listPrayerOccurrences} from '../schedule';
import type {FocusConfig} from './focusConfig';

const PLANNED_DAYS_AFTER_TODAY = 7;

/** From `start` (inclusive) to `end` (exclusive). */
export interface TimeSpan {
  start: Date;
  end: Date;
}

/** `date` is the prayer's date, also when the window lies across or beyond midnight. */
export interface FocusWindow extends PrayerKey, TimeSpan {}

/** A span of continuous shielding. */
export interface FocusInterval extends TimeSpan {
  windows: FocusWindow[];
}

/** From the midnight that starts `startDate` to the midnight `dayCount` days later. */
export function getDaySpan(
  startDate: LocalDate,
  dayCount: number,
  timeZone: string,
): TimeSpan {
  return {
    start: createInstant(startDate, '00:00', timeZone),
    end: createInstant(addDays(startDate, dayCount), '00:00', timeZone),
  };
}

/**
 * The non-empty windows that overlap the `dayCount` days from `startDate`, in
 * chronological order. Ignores `config.enabled` and the app selection.
 */
export function listFocusWindows(
  startDate: LocalDate,
  dayCount: number,
  config: FocusConfig,
  settings: CalculationSettings,
): FocusWindow[] {
  const span = getDaySpan(startDate, dayCount, settings.location.timeZone);
  // The previous date's Isha and the following date's Fajr can reach across midnight.
  return listPrayerOccurrences(addDays(startDate, -1), dayCount + 2, settings)
    .filter(
      ({prayer, date}) =>
        config.prayers.includes(prayer) &&
        config.days.includes(getIsoWeekday(date)),
    )
    .map(({prayer, date, startsAt}) => ({
      prayer,
      date,
      start: addMinutes(startsAt, -config.beforeMin),
      end: addMinutes(startsAt, config.afterMin),
    }))
    .filter(
      ({start, end}) => start < end && end > span.start && start < span.end,
    );
}

/**
 * The windows that have not ended at `now`, through the seventh day after today, in
 * chronological order. Empty when `config` is disabled or has no app selection.
 */
export function buildFocusWindows(
  now: Date,
  config: FocusConfig,
  settings: CalculationSettings,
): FocusWindow[] {
  if (!config.enabled || config.appSelectionToken === '') {
    return [];
  }
  const {timeZone} = settings.location;
  const today = getLocalDate(now, timeZone);
  const lastDate = addDays(today, PLANNED_DAYS_AFTER_TODAY);
  // One more day is listed, because a window of `lastDate` can start after midnight.
  return listFocusWindows(
    today,
    PLANNED_DAYS_AFTER_TODAY + 2,
    config,
    settings,
  ).filter(
    ({date, start, end}) =>
      end > now &&
      (date <= lastDate || getLocalDate(start, timeZone) <= lastDate),
  );
}

/** Removes every part of `windows` from `deadline` on. */
export function truncateWindows(
  windows: readonly FocusWindow[],
  deadline: Date,
): FocusWindow[] {
  return windows
    .filter(({start}) => start < deadline)
    .map(focusWindow =>
      focusWindow.end > deadline
        ? {...focusWindow, end: deadline}
        : focusWindow,
    );
}

/** Joins overlapping and adjacent `windows`, whose starts and ends must be in ascending order. */
export function mergeWindows(windows: readonly FocusWindow[]): FocusInterval[] {
  const intervals: FocusInterval[] = [];
  for (const focusWindow of windows) {
    const {start, end} = focusWindow;
    const lastInterval = intervals.at(-1);
    if (lastInterval && start <= lastInterval.end) {
      lastInterval.end = end;
      lastInterval.windows.push(focusWindow);
    } else {
      intervals.push({start, end, windows: [focusWindow]});
    }
  }
  return intervals;
}
