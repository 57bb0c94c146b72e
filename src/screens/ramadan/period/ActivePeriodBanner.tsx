import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useSelectRamadan} from '../../../hooks/ramadan/useRamadanPeriods';
import type {LocalDate} from '../../../model/calendar/localDate';
import {
  countDaysUntilRamadan,
  getDayNumberInPeriod,
  type RamadanPeriod,
} from '../../../model/ramadan/period';

interface ActivePeriodBannerProps {
  /** The current or next period. */
  period: RamadanPeriod;
  today: LocalDate;
}

export function ActivePeriodBanner({
  period,
  today,
}: ActivePeriodBannerProps): ReactNode {
  const {t} = useTranslation();
  const selectRamadan = useSelectRamadan();
  const day = getDayNumberInPeriod(today, period);
  return (
    <Banner
      icon={MoonStar}
      title={
        day === null
          ? t('ramadan.offer.upcoming', {
              count: countDaysUntilRamadan(today, period),
            })
          : t('ramadan.offer.current', {day})
      }
      actions={[
        {
          label: t('ramadan.offer.show', {year: period.hijriYear}),
          onPress: () => selectRamadan(period.hijriYear),
        },
      ]}
    />
  );
}
