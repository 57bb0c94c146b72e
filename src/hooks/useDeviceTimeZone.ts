import {isTimeZone} from '../model/calendar/timeZone';
import {useConfiguration} from './useConfiguration';

/** The phone's IANA zone, or the location's when Android reports a bare offset such as "GMT+03:00". */
export function useDeviceTimeZone(): string {
  const {calculation, device} = useConfiguration();
  return isTimeZone(device.timeZone)
    ? device.timeZone
    : (calculation?.location.timeZone ?? 'UTC');
}
