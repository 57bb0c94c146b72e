import type {DevicePreferences} from '../../model/settings/configuration';

export interface DeviceLocale {
  getPreferences(): DevicePreferences;
}
