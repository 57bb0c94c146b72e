import type {ClockTime} from '../calendar/clockTime';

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
