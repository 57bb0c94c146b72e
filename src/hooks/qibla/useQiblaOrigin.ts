import {useState} from 'react';
import type {NamedLocation} from '../../model/location/namedLocation';
import {useDeviceLocation} from '../location/useDeviceLocation';
import {useIsInForeground} from './useIsInForeground';

export interface QiblaOrigin extends ReturnType<typeof useDeviceLocation> {
  location: NamedLocation;
  isDeviceFix: boolean;
}

/** The start of the bearing: `savedLocation`, or a requested device fix, which is never saved. */
export function useQiblaOrigin(savedLocation: NamedLocation): QiblaOrigin {
  const [deviceFix, setDeviceFix] = useState<NamedLocation | null>(null);
  const isInForeground = useIsInForeground();
  // The user can move any distance while the app is in the background.
  if (!isInForeground && deviceFix !== null) {
    setDeviceFix(null);
  }
  return {
    ...useDeviceLocation(setDeviceFix),
    location: deviceFix ?? savedLocation,
    isDeviceFix: deviceFix !== null,
  };
}
