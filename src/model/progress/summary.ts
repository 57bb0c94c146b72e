import {addDays, listDates, type LocalDate} from '../calendar/localDate';
import type {PrayerKey} from '../logging/prayerLog';
import {markDay, type MarkedDay, type TimedLog} from './completion';
import {calculateInsights, type Insights} from './insights';
import {calculateStreaks, type CompleteRun, type Streaks} from './streak';
import type {TrackingPause} from './trackingPause';

export const RECENT_DAY_COUNT = 30;

/** The log table, reduced to what a summary needs. */
export interface LogHistory {
  firstLogDate: LocalDate;
  completeRuns: CompleteRun[];
  /** From `getRecentStartDate` to the tracking date. */
  recentLogs: TimedLog[];
}

export interface ProgressSummary {
  streaks: Streaks;
  /** The tracking date, which lasts from its Fajr to the next. */
  currentDay: MarkedDay;
  /** Oldest first, ending with `currentDay`. */
  recentDays: MarkedDay[];
  insights: Insights;
}

export function getRecentStartDate(trackingDate: LocalDate): LocalDate {
  return addDays(trackingDate, -RECENT_DAY_COUNT);
}

/** The date of `currentPrayer` is the tracking date. */
export function summarizeProgress(
  {firstLogDate, completeRuns, recentLogs}: LogHistory,
  pauses: readonly TrackingPause[],
  currentPrayer: PrayerKey,
): ProgressSummary {
  const trackingDate = currentPrayer.date;
  const inputs = {logs: recentLogs, firstLogDate, pauses, currentPrayer};
  const currentDay = markDay(trackingDate, inputs);
  const endedDays = listDates(
    getRecentStartDate(trackingDate),
    RECENT_DAY_COUNT,
  ).map(date => markDay(date, inputs));
  return {
    streaks: calculateStreaks(completeRuns, pauses, trackingDate),
    currentDay,
    recentDays: [...endedDays, currentDay],
    insights: calculateInsights(endedDays),
  };
}
