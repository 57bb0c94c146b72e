import type {ClockTime} from '../calendar/clockTime';
import {
  DAYS_PER_WEEK,
  isFriday,
  listDates,
  type LocalDate,
} from '../calendar/localDate';
import {
  calculateDaySchedule,
  calculateIqama,
  type CalculationSettings,
  type Iqama,
  type IqamaFallbackReason,
  type IqamaOffset,
} from '../schedule';

export type IqamaPrayer = IqamaOffset['prayer'];

interface IqamaDay {
  date: LocalDate;
  adhanAt: Date;
  /** Null when the prayer has no row in the offsets. */
  iqama: Iqama | null;
}

type IqamaWeek = [IqamaDay, ...IqamaDay[]];

/** A date on which the offset replaces a fixed time. */
export interface IqamaFallback {
  prayer: IqamaPrayer;
  date: LocalDate;
  reason: IqamaFallbackReason;
  fixedTime: ClockTime;
  adhanAt: Date;
  startsAt: Date;
}

/** The dates of the week from `today` that the row of `prayer` governs. A week has one for every row. */
export function listIqamaDays(
  prayer: IqamaPrayer,
  offsets: readonly IqamaOffset[],
  today: LocalDate,
  settings: CalculationSettings,
): IqamaWeek {
  const dailyPrayer = prayer === 'jumuah' ? 'dhuhr' : prayer;
  const ownOffsets = offsets.filter(offset => offset.prayer === prayer);
  const isReplacedOnFriday =
    prayer === 'dhuhr' && offsets.some(offset => offset.prayer === 'jumuah');
  return listDates(today, DAYS_PER_WEEK)
    .filter(date =>
      isFriday(date) ? !isReplacedOnFriday : prayer !== 'jumuah',
    )
    .map(date => ({
      date,
      adhanAt: calculateDaySchedule(date, settings).times[dailyPrayer],
      iqama: calculateIqama(date, dailyPrayer, ownOffsets, settings),
    })) as IqamaWeek;
}

/** The first of `days` on which the fixed time of the offset does not apply. */
export function findIqamaFallback(
  {prayer, fixedTime}: IqamaOffset,
  days: IqamaWeek,
): IqamaFallback | undefined {
  for (const {date, adhanAt, iqama} of days) {
    if (fixedTime !== null && iqama?.fallbackReason) {
      const {fallbackReason: reason, startsAt} = iqama;
      return {prayer, date, reason, fixedTime, adhanAt, startsAt};
    }
  }
  return undefined;
}
