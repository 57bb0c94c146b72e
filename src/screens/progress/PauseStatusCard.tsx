import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusMessage} from '../../components';
import {usePauseStartDate} from '../../hooks/progress/usePauseStartDate';
import {useSavePause} from '../../hooks/progress/usePauseWrites';
import {useConfiguration} from '../../hooks/useConfiguration';
import type {LocalDate} from '../../model/calendar/localDate';
import {findCurrentOrNextPause} from '../../model/progress/pauseRules';
import {describePause} from './describePause';
import {useResumePrompt} from './useResumePrompt';

interface PauseStatusCardProps {
  today: LocalDate;
}

export function PauseStatusCard({today}: PauseStatusCardProps): ReactNode {
  const {t} = useTranslation();
  const {trackingPauses} = useConfiguration();
  const pause = findCurrentOrNextPause(trackingPauses, today);
  const resumePrompt = useResumePrompt(pause, today);
  const startDate = usePauseStartDate(today);
  const {mutate: savePause} = useSavePause();
  if (pause) {
    return (
      <StatusMessage
        icon={CirclePause}
        tone="attention"
        title={describePause(pause, today, t)}
        {...resumePrompt}
      />
    );
  }
  if (startDate === undefined) {
    return null;
  }
  return (
    <StatusMessage
      icon={CirclePause}
      title={t('progress.pause.introTitle')}
      message={t('progress.pause.intro')}
      actions={[
        {
          label:
            startDate > today
              ? t('progress.pause.startTomorrow')
              : t('progress.pause.start'),
          onPress: () => savePause({startDate, endDate: null}),
        },
      ]}
    />
  );
}
