import type {LocalDate} from '../calendar/localDate';

export const MISSED_FAST_REASONS = [
  'travel',
  'illness',
  'menstruation',
  'other',
] as const;

export interface MissedFast {
  id: string;
  hijriYear: number;
  date: LocalDate;
  reason: (typeof MISSED_FAST_REASONS)[number] | null;
  madeUpOn: LocalDate | null;
}

/** `id` is null until the fast is saved, and `date` is empty until one is chosen. */
export type MissedFastDraft = Omit<MissedFast, 'id'> & {id: string | null};

export function createFastDraft(
  hijriYear: number,
  date: LocalDate,
): MissedFastDraft {
  return {id: null, hijriYear, date, reason: null, madeUpOn: null};
}
