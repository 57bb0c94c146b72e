import type {LocalDate} from '../calendar/localDate';

/** A run of excused dates. Both ends are inclusive. */
export interface TrackingPause {
  id: string;
  startDate: LocalDate;
  /** Null until the user resumes. */
  endDate: LocalDate | null;
}

export function isDatePaused(
  date: LocalDate,
  pauses: readonly TrackingPause[],
): boolean {
  return pauses.some(
    ({startDate, endDate}) =>
      startDate <= date && (endDate === null || date <= endDate),
  );
}
