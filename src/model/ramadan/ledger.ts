import {isLocalDate, type LocalDate} from '../calendar/localDate';
import type {MissedFast, MissedFastDraft} from './missedFast';
import {
  getDayNumberInPeriod,
  getRamadanDayNumber,
  type RamadanPeriod,
  resolveRamadan,
} from './period';

/** Everything that a missed fast is validated against. */
export interface FastLedger {
  /** The fasts of every year, in date order. */
  fasts: readonly MissedFast[];
  adjustedRamadans: readonly RamadanPeriod[];
  today: LocalDate;
}

export interface FastCounts {
  missedCount: number;
  madeUpCount: number;
  remainingCount: number;
}

type MissedDateError = 'required' | 'outsidePeriod' | 'future' | 'duplicate';
type MakeUpDateError =
  'notAfterMissedDate' | 'insideRamadan' | 'future' | 'duplicate';

export function countFasts(fasts: readonly MissedFast[]): FastCounts {
  const madeUpCount = fasts.filter(fast => fast.madeUpOn !== null).length;
  return {
    missedCount: fasts.length,
    madeUpCount,
    remainingCount: fasts.length - madeUpCount,
  };
}

/** The remaining count of each Hijri year that has one, in the order of `fasts`. */
export function countRemainingByYear(
  fasts: readonly MissedFast[],
): Map<number, number> {
  const counts = new Map<number, number>();
  for (const {hijriYear, madeUpOn} of fasts) {
    if (madeUpOn === null) {
      counts.set(hijriYear, (counts.get(hijriYear) ?? 0) + 1);
    }
  }
  return counts;
}

/** An unchanged date is valid, so a fast that an adjustment left outside its month stays editable. */
export function findMissedDateError(
  {id, hijriYear, date}: MissedFastDraft,
  {fasts, adjustedRamadans, today}: FastLedger,
): MissedDateError | null {
  if (!isLocalDate(date)) {
    return 'required';
  }
  const fastOnDate = fasts.find(fast => fast.date === date);
  if (fastOnDate?.id === id) {
    return null;
  }
  const period = resolveRamadan(hijriYear, adjustedRamadans);
  if (getDayNumberInPeriod(date, period) === null) {
    return 'outsidePeriod';
  }
  if (date > today) {
    return 'future';
  }
  return fastOnDate ? 'duplicate' : null;
}

/** An unchanged `madeUpOn` only has to follow `date`, whatever was adjusted since it was saved. */
export function findMakeUpDateError(
  {id, date, madeUpOn}: MissedFastDraft,
  {fasts, adjustedRamadans, today}: FastLedger,
): MakeUpDateError | null {
  if (madeUpOn === null) {
    return null;
  }
  if (madeUpOn <= date) {
    return 'notAfterMissedDate';
  }
  const fastMadeUpOnDate = fasts.find(fast => fast.madeUpOn === madeUpOn);
  if (fastMadeUpOnDate?.id === id) {
    return null;
  }
  if (getRamadanDayNumber(madeUpOn, adjustedRamadans) !== null) {
    return 'insideRamadan';
  }
  if (madeUpOn > today) {
    return 'future';
  }
  return fastMadeUpOnDate ? 'duplicate' : null;
}
