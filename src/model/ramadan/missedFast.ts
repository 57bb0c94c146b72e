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
