import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {IqamaFallback} from '../../../model/settings/iqamaWeek';

interface FallbackBannerProps {
  fallback: IqamaFallback;
  timeZone: string;
}

export function FallbackBanner({
  fallback: {prayer, date, reason, fixedTime, adhanAt, startsAt},
  timeZone,
}: FallbackBannerProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <Banner
      icon={ClockAlert}
      title={t('settings.iqama.fallbackTitle', {
        name: t(`common.prayers.${prayer}`),
        time: formatter.formatTime(startsAt, timeZone),
        date: formatter.formatDate(date),
      })}
      message={t(`settings.iqama.fallbackReasons.${reason}`, {
        fixedTime: formatter.formatClockTime(fixedTime),
        adhan: formatter.formatTime(adhanAt, timeZone),
      })}
    />
  );
}
