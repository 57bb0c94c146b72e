import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusMessage} from '../../components';
import {useStartPause} from '../../hooks/progress/usePauseWrites';
import {useConfiguration} from '../../hooks/useConfiguration';
import type {LocalDate} from '../../model/calendar/localDate';
import {findActivePause} from '../../model/progress/pauseRules';
import {useResumeActions} from './useResumeActions';

interface PauseStatusCardProps {
  today: LocalDate;
}

export function PauseStatusCard({today}: PauseStatusCardProps): ReactNode {
  const {t} = useTranslation();
  const pause = findActivePause(useConfiguration().trackingPauses, today);
  const resumeActions = useResumeActions(pause, today);
  const {mutate: startPause} = useStartPause();
  if (pause) {
    return (
      <StatusMessage
        icon={CirclePause}
        tone="attention"
        title={
          pause.endDate === today
            ? t('progress.pause.resumesTomorrow')
            : t('progress.pause.active')
        }
        message={t('progress.pause.resumeMessage')}
        actions={resumeActions}
      />
    );
  }
  return (
    <StatusMessage
      icon={CirclePause}
      title={t('progress.pause.introTitle')}
      message={t('progress.pause.intro')}
      actions={[
        {
          label: t('progress.pause.start'),
          onPress: () => startPause(today),
        },
      ]}
    />
  );
}
