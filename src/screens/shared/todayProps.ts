import type {LocalDate} from '../../model/calendar/localDate';
import type {NamedCalculationSettings} from '../../model/settings/settings';

/** What the Today tab passes to each of its parts. */
export interface TodayProps {
  calculation: NamedCalculationSettings;
  /** Floored to the minute. */
  now: Date;
  today: LocalDate;
}
