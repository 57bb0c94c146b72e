import type {LocalDate} from '../../model/calendar/localDate';
import {getPauseStartDate} from '../../model/progress/pauseRules';
import {useRecentLogs} from '../logging/usePrayerLogs';
import {useCurrentPrayer} from './useCurrentPrayer';

/** The first date of a pause that starts now. Undefined while loading. */
export function usePauseStartDate(today: LocalDate): LocalDate | undefined {
  const trackingDate = useCurrentPrayer().date;
  const logs = useRecentLogs(today);
  return logs && getPauseStartDate(trackingDate, logs);
}
