import {useTranslation} from 'react-i18next';
import type {Action} from '../../components';
import {useResumeTracking} from '../../hooks/progress/usePauseWrites';
import {addDays, type LocalDate} from '../../model/calendar/localDate';
import type {TrackingPause} from '../../model/progress/trackingPause';

interface ResumePrompt {
  message: string;
  actions: Action[];
}

/** "Resume tomorrow" keeps the streak of a user whose excused time ends partway through today. */
export function useResumePrompt(
  pause: TrackingPause | undefined,
  today: LocalDate,
  onSuccess?: () => void,
): ResumePrompt {
  const {t} = useTranslation();
  const {mutate: resumeOn} = useResumeTracking();

  function createAction(label: string, resumeDate: LocalDate): Action {
    return {label, onPress: () => resumeOn(resumeDate, {onSuccess})};
  }

  if (pause && pause.startDate > today) {
    return {
      message: t('progress.pause.todayCounts'),
      actions: [createAction(t('progress.pause.keepTracking'), today)],
    };
  }
  const actions = [createAction(t('progress.pause.resumeToday'), today)];
  if (pause?.endDate !== today) {
    actions.push(
      createAction(t('progress.pause.resumeTomorrow'), addDays(today, 1)),
    );
  }
  return {message: t('progress.pause.resumeMessage'), actions};
}
