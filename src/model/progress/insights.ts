import {
  DAYS_PER_WEEK,
  getIsoWeekday,
  ISO_WEEKDAYS,
} from '../calendar/localDate';
import {type Prayer, PRAYERS} from '../schedule';
import {countMarks, type MarkCounts, type MarkedDay} from './completion';

// The smallest samples that support an insight.
const MIN_TRACKED_DAYS = 7;
const MIN_LOGGED_COUNT = 10;
const MIN_UNLOGGED_COUNT = 2;
const MIN_TRACKED_DAYS_PER_WEEK = 4;
const MIN_TRACKED_DAYS_PER_WEEKDAY = 2;

interface PrayerCounts extends MarkCounts {
  prayer: Prayer;
}

interface OnTimeShare extends MarkCounts {
  percent: number;
}

interface WeekChange {
  trend: 'up' | 'down' | 'unchanged';
  percent: number;
  previousPercent: number;
}

export interface WeekdayPattern {
  /** The share of prayers logged on each ISO weekday, Monday first. */
  rates: {weekday: number; percent: number}[];
  /** Null when several weekdays share the highest rate. */
  highestWeekday: number | null;
}

/** Each field is null unless the data supports it. */
export interface Insights {
  mostUnlogged: PrayerCounts | null;
  steadiest: PrayerCounts | null;
  onTimeShare: OnTimeShare | null;
  weekChange: WeekChange | null;
  weekdayPattern: WeekdayPattern | null;
}

const NO_INSIGHTS: Insights = {
  mostUnlogged: null,
  steadiest: null,
  onTimeShare: null,
  weekChange: null,
  weekdayPattern: null,
};

function listTrackedDays(days: readonly MarkedDay[]): MarkedDay[] {
  return days.filter(day => countMarks([day]).dueCount > 0);
}

function calculatePercent(part: number, total: number): number {
  return Math.round((100 * part) / total);
}

/** Null when fewer than `minTrackedDays` of `days` are tracked. */
function calculateLoggedPercent(
  days: readonly MarkedDay[],
  minTrackedDays: number,
): number | null {
  const {loggedCount, dueCount} = countMarks(days);
  return listTrackedDays(days).length < minTrackedDays
    ? null
    : calculatePercent(loggedCount, dueCount);
}

function listMaxima<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  const maxScore = Math.max(...items.map(getScore));
  return items.filter(item => getScore(item) === maxScore);
}

function getSingleItem<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

function findMostUnlogged(
  counts: readonly PrayerCounts[],
): PrayerCounts | null {
  const candidates = counts.filter(
    ({dueCount, loggedCount}) => dueCount - loggedCount >= MIN_UNLOGGED_COUNT,
  );
  return getSingleItem(listMaxima(candidates, item => -item.loggedCount));
}

/** The prayer logged most often. `onTimeCount` breaks a tie. */
function findSteadiest(counts: readonly PrayerCounts[]): PrayerCounts | null {
  const mostLogged = listMaxima(counts, item => item.loggedCount);
  return getSingleItem(listMaxima(mostLogged, item => item.onTimeCount));
}

function calculateOnTimeShare(counts: MarkCounts): OnTimeShare | null {
  const percent = calculatePercent(counts.onTimeCount, counts.loggedCount);
  return percent === 0 ? null : {...counts, percent};
}

function calculateWeekChange(days: readonly MarkedDay[]): WeekChange | null {
  const percent = calculateLoggedPercent(
    days.slice(-DAYS_PER_WEEK),
    MIN_TRACKED_DAYS_PER_WEEK,
  );
  const previousPercent = calculateLoggedPercent(
    days.slice(-2 * DAYS_PER_WEEK, -DAYS_PER_WEEK),
    MIN_TRACKED_DAYS_PER_WEEK,
  );
  if (percent === null || percent === 0 || previousPercent === null) {
    return null;
  }
  if (percent === previousPercent) {
    return {trend: 'unchanged', percent, previousPercent};
  }
  const trend = percent > previousPercent ? 'up' : 'down';
  return {trend, percent, previousPercent};
}

function calculateWeekdayPattern(
  days: readonly MarkedDay[],
): WeekdayPattern | null {
  const rates = ISO_WEEKDAYS.flatMap(weekday => {
    const percent = calculateLoggedPercent(
      days.filter(day => getIsoWeekday(day.date) === weekday),
      MIN_TRACKED_DAYS_PER_WEEKDAY,
    );
    return percent === null ? [] : [{weekday, percent}];
  });
  const highestRates = listMaxima(rates, rate => rate.percent);
  if (rates.length < DAYS_PER_WEEK || highestRates.length === DAYS_PER_WEEK) {
    return null;
  }
  return {rates, highestWeekday: getSingleItem(highestRates)?.weekday ?? null};
}

/** `endedDays` are consecutive and oldest first. */
export function calculateInsights(endedDays: readonly MarkedDay[]): Insights {
  const totals = countMarks(endedDays);
  if (
    listTrackedDays(endedDays).length < MIN_TRACKED_DAYS ||
    totals.loggedCount < MIN_LOGGED_COUNT
  ) {
    return NO_INSIGHTS;
  }
  const prayerCounts = PRAYERS.map(prayer => ({
    prayer,
    ...countMarks(endedDays, [prayer]),
  }));
  return {
    mostUnlogged: findMostUnlogged(prayerCounts),
    steadiest: findSteadiest(prayerCounts),
    onTimeShare: calculateOnTimeShare(totals),
    weekChange: calculateWeekChange(endedDays),
    weekdayPattern: calculateWeekdayPattern(endedDays),
  };
}
