import {convertToUmmAlQura, RAMADAN_MONTH} from '../calendar/hijri';
import type {LocalDate} from '../calendar/localDate';
import {
  getRamadanDayNumber,
  isRamadanAdjusted,
  resolveRamadan,
  type RamadanPeriod,
} from '../ramadan/period';
import type {IshaDefinition} from './methods';

/** The tabular estimate can be a day off Umm al-Qura's calendar, so only an adjustment overrides it. */
function isUmmAlQuraRamadan(
  date: LocalDate,
  adjustedRamadans: readonly RamadanPeriod[],
): boolean {
  const {year, month} = convertToUmmAlQura(date);
  return isRamadanAdjusted(resolveRamadan(year, adjustedRamadans))
    ? getRamadanDayNumber(date, adjustedRamadans) !== null
    : month === RAMADAN_MONTH;
}

export function getIshaIntervalMinutes(
  {minutes, ramadanMinutes}: Extract<IshaDefinition, {kind: 'interval'}>,
  date: LocalDate,
  adjustedRamadans: readonly RamadanPeriod[] = [],
): number {
  return ramadanMinutes !== undefined &&
    isUmmAlQuraRamadan(date, adjustedRamadans)
    ? ramadanMinutes
    : minutes;
}
