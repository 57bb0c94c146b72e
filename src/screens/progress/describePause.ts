import type {TFunction} from 'i18next';
import type {LocalDate} from '../../model/calendar/localDate';
import type {TrackingPause} from '../../model/progress/trackingPause';

/** The status of the current or next pause. */
export function describePause(
  {startDate, endDate}: TrackingPause,
  today: LocalDate,
  t: TFunction,
): string {
  if (startDate > today) {
    return t('progress.pause.startsTomorrow');
  }
  return endDate === today
    ? t('progress.pause.resumesTomorrow')
    : t('progress.pause.active');
}
