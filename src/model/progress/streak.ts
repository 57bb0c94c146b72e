import {countDaysBetween, type LocalDate} from '../calendar/localDate';
import type {TrackingPause} from './trackingPause';

/** Consecutive dates on which all five prayers are logged. Both ends are inclusive. */
export interface CompleteRun {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface Streaks {
  currentDays: number;
  bestDays: number;
}

/** The start (+1) or the exclusive end (-1) of an interval, in days from the tracking date. */
interface Boundary {
  dayOffset: number;
  kind: 'complete' | 'paused';
  depthChange: number;
}

const TOMORROW_OFFSET = 1;

function listBoundaries(
  kind: Boundary['kind'],
  intervals: readonly (CompleteRun | TrackingPause)[],
  trackingDate: LocalDate,
): Boundary[] {
  return intervals
    .filter(({startDate}) => startDate <= trackingDate)
    .flatMap(({startDate, endDate}) => {
      const startOffset = countDaysBetween(trackingDate, startDate);
      const endOffset = Math.min(
        countDaysBetween(trackingDate, endDate ?? trackingDate) + 1,
        TOMORROW_OFFSET,
      );
      return [
        {kind, dayOffset: startOffset, depthChange: 1},
        {kind, dayOffset: endOffset, depthChange: -1},
      ];
    });
}

/**
 * A paused date neither breaks nor extends a streak, and an incomplete `trackingDate`
 * does not break it. Sweeps interval boundaries, so the cost is independent of their length.
 */
export function calculateStreaks(
  completeRuns: readonly CompleteRun[],
  pauses: readonly TrackingPause[],
  trackingDate: LocalDate,
): Streaks {
  const boundaries: Boundary[] = [
    ...listBoundaries('complete', completeRuns, trackingDate),
    ...listBoundaries('paused', pauses, trackingDate),
    // Sentinel that extends the sweep to the start of `trackingDate`.
    {kind: 'complete', dayOffset: 0, depthChange: 0},
  ];
  boundaries.sort((first, second) => first.dayOffset - second.dayOffset);

  const depths = {complete: 0, paused: 0};
  let previousOffset = -Infinity;
  let currentDays = 0;
  let bestDays = 0;
  for (const {dayOffset, kind, depthChange} of boundaries) {
    if (dayOffset > previousOffset && depths.paused === 0) {
      if (depths.complete > 0) {
        currentDays += dayOffset - previousOffset;
        bestDays = Math.max(bestDays, currentDays);
      } else if (previousOffset < 0) {
        currentDays = 0;
      }
    }
    depths[kind] += depthChange;
    previousOffset = dayOffset;
  }
  return {currentDays, bestDays};
}
