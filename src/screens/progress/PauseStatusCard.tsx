import CirclePause from 'lucide-react-native/icons/circle-pause';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusMessage} from '../../components';
import {usePauseStartDate} from '../../hooks/progress/usePauseStartDate';
import {useSavePause} from '../../hooks/progress/usePauseWrites';
import {useConfiguration} from '../../hooks/useConfiguration';
import type {LocalDate} from '../../model/calendar/localDate';
import {findCurrentOrNextPause} from '../../model/progress/pauseRules';
import {describePause} from './describePause';
import {ResumeDialog} from './ResumeDialog';

interface PauseStatusCardProps {
  today: LocalDate;
}

export function PauseStatusCard({today}: PauseStatusCardProps): ReactNode {
  const {t} = useTranslation();
  const {trackingPauses} = useConfiguration();
  const pause = findCurrentOrNextPause(trackingPauses, today);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      {pause ? (
        <StatusMessage
          icon={CirclePause}
          tone="attention"
          title={describePause(pause, today, t)}
          message={t('progress.pause.intro')}
          actions={[
            {
              label: t('progress.pause.resume'),
              variant: 'secondary',
              onPress: () => setIsDialogVisible(true),
            },
          ]}
        />
      ) : (
        <StartPauseCard today={today} />
      )}
      <ResumeDialog
        isVisible={isDialogVisible}
        pause={pause}
        today={today}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

function StartPauseCard({today}: PauseStatusCardProps): ReactNode {
  const {t} = useTranslation();
  const startDate = usePauseStartDate(today);
  const {mutate: savePause} = useSavePause();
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
