import type {ClockTime} from '../calendar/clockTime';
import {ISO_WEEKDAYS} from '../calendar/localDate';

export const MIN_READING_MINUTES = 5;
export const MAX_READING_MINUTES = 180;

/** Time set aside for the Quran during the Ramadan of `hijriYear`. */
export interface ReadingBlock {
  id: string;
  time: ClockTime;
  durationMin: number;
  /** ISO weekdays. */
  days: readonly number[];
  hijriYear: number;
}

/** `id` is null until the block is saved. */
export type ReadingBlockDraft = Omit<ReadingBlock, 'id'> & {id: string | null};

export function createBlockDraft(hijriYear: number): ReadingBlockDraft {
  return {
    id: null,
    time: '21:00',
    durationMin: 30,
    days: ISO_WEEKDAYS,
    hijriYear,
  };
}

export function sumWeeklyMinutes(blocks: readonly ReadingBlock[]): number {
  return blocks.reduce(
    (sum, {durationMin, days}) => sum + durationMin * days.length,
    0,
  );
}

export function filterBlocksByYear(
  blocks: readonly ReadingBlock[],
  hijriYear: number,
): ReadingBlock[] {
  return blocks.filter(block => block.hijriYear === hijriYear);
}

/** The latest year before `hijriYear` that has blocks. Null once `hijriYear` has its own. */
export function findReusableYear(
  blocks: readonly ReadingBlock[],
  hijriYear: number,
): number | null {
  const years = blocks
    .map(block => block.hijriYear)
    .filter(year => year <= hijriYear);
  return years.length === 0 || years.includes(hijriYear)
    ? null
    : Math.max(...years);
}

/** True when another block of the same year starts at `draft.time` on one of `draft.days`. */
export function hasDuplicateStart(
  draft: ReadingBlockDraft,
  blocks: readonly ReadingBlock[],
): boolean {
  return filterBlocksByYear(blocks, draft.hijriYear).some(
    ({id, time, days}) =>
      id !== draft.id &&
      time === draft.time &&
      days.some(day => draft.days.includes(day)),
  );
}
