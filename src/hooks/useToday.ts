import type {LocalDate} from '../model/calendar/localDate';
import {getLocalDate, isTimeZone} from '../model/calendar/timeZone';
import {useConfiguration} from './useConfiguration';
import {useNow} from './useNow';

/** The date in the location's zone, or in the phone's zone until a location is set. */
export function useToday(): LocalDate {
  const {calculation, device} = useConfiguration();
  // Android can report a bare offset such as "GMT+03:00".
  const deviceZone = isTimeZone(device.timeZone) ? device.timeZone : 'UTC';
  return getLocalDate(useNow(), calculation?.location.timeZone ?? deviceZone);
}
