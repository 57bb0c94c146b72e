import type {PositionFailure} from '../../src/model/location/position';
import type {DevicePreferences} from '../../src/model/settings/configuration';
import type {LinkOpener} from '../../src/services/device/LinkOpener';
import type {LocationProvider} from '../../src/services/location/LocationProvider';

const FIX_TIMEOUT_MS = 15_000;
const FAILURES_BY_CODE: Record<number, PositionFailure> = {
  [GeolocationPositionError.PERMISSION_DENIED]: 'denied',
  [GeolocationPositionError.TIMEOUT]: 'timeout',
};

export function getBrowserPreferences(): DevicePreferences {
  const {timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    language: navigator.language.startsWith('ar') ? 'ar' : 'en',
    timeZone,
    uses24HourClock: !hour12,
  };
}

export const browserLocationProvider: LocationProvider = {
  getPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords: {latitude, longitude}}) =>
          resolve({status: 'found', coordinates: {latitude, longitude}}),
        ({code}) => resolve({status: FAILURES_BY_CODE[code] ?? 'unavailable'}),
        {timeout: FIX_TIMEOUT_MS},
      ),
    ),
};

export const browserLinkOpener: LinkOpener = {
  async openURL(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSettings: () =>
    Promise.reject(new Error('A browser has no system settings page')),
};

/** react-native-web reports this event as a return to the foreground. */
export function dispatchForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
