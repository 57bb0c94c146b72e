import CirclePlay from 'lucide-react-native/icons/circle-play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type Action, Dialog} from '../../components';
import {useResumeTracking} from '../../hooks/progress/usePauseWrites';
import {addDays, type LocalDate} from '../../model/calendar/localDate';
import type {TrackingPause} from '../../model/progress/trackingPause';

interface ResumeDialogProps {
  isVisible: boolean;
  /** The current or next pause. Undefined once it has ended, while the dialog closes. */
  pause: TrackingPause | undefined;
  today: LocalDate;
  onClose: () => void;
}

/** "Resume tomorrow" keeps the streak of a user whose excused time ends partway through today. */
export function ResumeDialog({
  isVisible,
  pause,
  today,
  onClose,
}: ResumeDialogProps): ReactNode {
  const {t} = useTranslation();
  const {mutate: resumeTracking} = useResumeTracking();
  const isUpcoming = pause !== undefined && pause.startDate > today;

  function createAction(label: string, resumeDate: LocalDate): Action {
    return {
      label,
      onPress: () => resumeTracking(resumeDate, {onSuccess: onClose}),
    };
  }

  function listActions(): Action[] {
    if (isUpcoming) {
      return [createAction(t('progress.pause.keepTracking'), today)];
    }
    const actions = [createAction(t('progress.pause.resumeToday'), today)];
    if (pause?.endDate !== today) {
      actions.push(
        createAction(t('progress.pause.resumeTomorrow'), addDays(today, 1)),
      );
    }
    return actions;
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon={CirclePlay}
      title={t('progress.pause.resumeTitle')}
      message={isUpcoming ? undefined : t('progress.pause.resumeMessage')}
      actions={listActions()}
      onClose={onClose}
    />
  );
}
