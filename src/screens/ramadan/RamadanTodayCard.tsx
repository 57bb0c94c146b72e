import type {ReactNode} from 'react';
import {useConfiguration} from '../../hooks/useConfiguration';
import {addDays} from '../../model/calendar/localDate';
import {findFastingDay} from '../../model/ramadan/fastingDay';
import {
  countDaysUntilRamadan,
  findCurrentOrNextRamadan,
} from '../../model/ramadan/period';
import type {TodayProps} from '../shared/todayProps';
import {EidQuestion} from './today/EidQuestion';
import {FastingDayCard} from './today/FastingDayCard';

export function RamadanTodayCard(props: TodayProps): ReactNode {
  const {calculation, now, today} = props;
  const {adjustedRamadans} = useConfiguration();
  // Searches from yesterday, because the last iftar can fall after midnight.
  const period = findCurrentOrNextRamadan(addDays(today, -1), adjustedRamadans);
  if (countDaysUntilRamadan(today, period) > 1) {
    return null;
  }
  const fastingDay = findFastingDay(now, period, calculation);
  return (
    <>
      <EidQuestion {...props} period={period} />
      {fastingDay && (
        <FastingDayCard
          fastingDay={fastingDay}
          hijriYear={period.hijriYear}
          isTomorrow={fastingDay.date > today}
          timeZone={calculation.location.timeZone}
        />
      )}
    </>
  );
}
