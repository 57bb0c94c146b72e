import {useMemo} from 'react';
import type {LocalDate} from '../model/calendar/localDate';
import {
  calculateDaySchedule,
  type CalculationSettings,
  type DaySchedule,
} from '../model/schedule';

export function useDaySchedule(
  date: LocalDate,
  settings: CalculationSettings,
): DaySchedule {
  return useMemo(() => calculateDaySchedule(date, settings), [date, settings]);
}
