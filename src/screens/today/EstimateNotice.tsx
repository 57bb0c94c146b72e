import SunMoon from 'lucide-react-native/icons/sun-moon';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, Pill, Row} from '../../components';
import {type DaySchedule, PRAYERS} from '../../model/schedule';

interface EstimateNoticeProps {
  schedule: DaySchedule;
}

/** The broadest reason first. */
const REASONS = [
  'nearestLatitude',
  'dayLimit',
  'persistentTwilight',
  'nightLimit',
] as const;

export function EstimateNotice({schedule}: EstimateNoticeProps): ReactNode {
  const {t} = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const reason = REASONS.find(candidate =>
    PRAYERS.some(prayer => schedule.estimates[prayer] === candidate),
  );
  if (reason === undefined) {
    return null;
  }
  return (
    <Row justifyContent="center" paddingVertical="xxs">
      <Pill
        tone="attention"
        label={t('today.estimate.notice')}
        onPress={() => setIsExplaining(true)}
      />
      <Dialog
        isVisible={isExplaining}
        icon={SunMoon}
        tone="attention"
        title={t('today.estimate.title')}
        message={t(`today.estimate.${reason}`)}
        closeLabel={t('common.close')}
        onClose={() => setIsExplaining(false)}
      />
    </Row>
  );
}
