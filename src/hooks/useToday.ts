import type {LocalDate} from '../model/calendar/localDate';
import {getLocalDate} from '../model/calendar/timeZone';
import {useConfiguration} from './useConfiguration';
import {useDeviceTimeZone} from './useDeviceTimeZone';
import {useNow} from './useNow';

/** The date in the location's zone, or in the phone's zone until a location is set. */
export function useToday(): LocalDate {
  const {calculation} = useConfiguration();
  const deviceZone = useDeviceTimeZone();
  return getLocalDate(useNow(), calculation?.location.timeZone ?? deviceZone);
}
