import Moon from 'lucide-react-native/icons/moon';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useSaveRamadanDates} from '../../../hooks/ramadan/useRamadanPeriods';
import {useFlag} from '../../../hooks/useFlag';
import {findPossibleEidDate} from '../../../model/ramadan/fastingDay';
import {
  adjustRamadan,
  getRamadanShiftDays,
  type RamadanPeriod,
} from '../../../model/ramadan/period';
import {showToast} from '../../../stores/toastStore';
import type {TodayProps} from '../../shared/todayProps';

interface EidQuestionProps extends TodayProps {
  period: RamadanPeriod;
}

/** Asks from the evening of day 29 whether the month has ended, and saves its length. */
export function EidQuestion({
  period,
  calculation,
  now,
  today,
}: EidQuestionProps): ReactNode {
  const {t} = useTranslation();
  const saveWrite = useSaveRamadanDates();
  const declinedDate = useFlag('declinedEidDate');
  const eidDate = findPossibleEidDate(now, period, calculation);
  if (
    eidDate === null ||
    declinedDate.value === undefined ||
    declinedDate.value === eidDate
  ) {
    return null;
  }

  function saveLength(
    length: RamadanPeriod['length'],
    onSuccess: () => void,
  ): void {
    saveWrite.mutate(
      adjustRamadan(period.hijriYear, getRamadanShiftDays(period), length),
      {onSuccess},
    );
  }

  function showGreeting(): void {
    showToast({message: t('ramadan.eid.greeting'), tone: 'success'});
  }

  return (
    <Banner
      icon={Moon}
      title={t(
        eidDate === today ? 'ramadan.eid.isToday' : 'ramadan.eid.isTomorrow',
      )}
      message={t('ramadan.eid.message')}
      actions={[
        {
          label: t('ramadan.eid.yes'),
          onPress: () => saveLength(29, showGreeting),
        },
        {
          label: t('ramadan.eid.no'),
          onPress: () => saveLength(30, () => declinedDate.setValue(eidDate)),
        },
      ]}
    />
  );
}
