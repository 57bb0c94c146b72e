import {useTranslation} from 'react-i18next';
import type {Action} from '../../components';
import {useResumeTracking} from '../../hooks/progress/usePauseWrites';
import {addDays, type LocalDate} from '../../model/calendar/localDate';
import type {TrackingPause} from '../../model/progress/trackingPause';

/** "Resume tomorrow" keeps the streak of a user whose excused time ends partway through today. */
export function useResumeActions(
  activePause: TrackingPause | undefined,
  today: LocalDate,
  onSuccess?: () => void,
): Action[] {
  const {t} = useTranslation();
  const {mutate: resumeOn} = useResumeTracking();
  const todayAction = {
    label: t('progress.pause.resumeToday'),
    onPress: () => resumeOn(today, {onSuccess}),
  };
  const tomorrowAction = {
    label: t('progress.pause.resumeTomorrow'),
    onPress: () => resumeOn(addDays(today, 1), {onSuccess}),
  };
  return activePause?.endDate === today
    ? [todayAction]
    : [todayAction, tomorrowAction];
}
