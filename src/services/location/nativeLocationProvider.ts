import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';
import type {
  PositionFailure,
  PositionResult,
} from '../../model/location/position';
import type {LocationProvider} from './LocationProvider';

const FIX_TIMEOUT_MS = 12_000;
const MAX_FIX_AGE_MS = 60_000;

async function requestLocationPermission(): Promise<boolean> {
  const statuses = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        ],
  );
  // An approximate location is enough: 3 km moves a prayer time by seconds.
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

function getPositionFailure(error: GeolocationError): PositionFailure {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'denied';
    case error.TIMEOUT:
      return 'timeout';
    default:
      return 'unavailable';
  }
}

function requestFix(enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'found', coordinates: {latitude, longitude}}),
      error => resolve({status: getPositionFailure(error)}),
      {enableHighAccuracy, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS},
    ),
  );
}

export function createNativeLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
  return {
    async getPosition() {
      if (!(await requestLocationPermission())) {
        return {status: 'denied'};
      }
      // A network fix is fast and works indoors. A satellite fix works offline.
      const networkResult = await requestFix(false);
      return networkResult.status === 'found'
        ? networkResult
        : requestFix(true);
    },
  };
}
