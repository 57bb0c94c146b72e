import {
  findBestLanguageTag,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import {LANGUAGES} from '../../model/settings/settings';
import type {DeviceLocale} from './DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getPreferences: () => ({
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
