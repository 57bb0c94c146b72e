// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Appearance, Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {v4 as createUuid} from 'uuid';
import {createHttpApiClient} from './api/httpApiClient';
import {createNativeBilling} from './billing/nativeBilling';
import {nativeCompass} from './compass/nativeCompass';
import {createDatabase} from './db/Database';
import {createOpSqliteDriver} from './db/opSqliteDriver';
import {parseBuildConfig} from './device/buildConfig';
import {systemClock} from './device/Clock';
import {nativeDateTimePicker} from './device/nativeDateTimePicker';
import {nativeDeviceLocale} from './device/nativeDeviceLocale';
import {createNetInfoConnectivity} from './device/netInfoConnectivity';
import {nativeDocumentPicker} from './documents/nativeDocumentPicker';
import {nativeFocusShield} from './focus/nativeFocusShield';
import {createNativeLocationProvider} from './location/nativeLocationProvider';
import {GoogleMapView} from './maps/GoogleMapView';
import {createNotifeeNotifier} from './notifications/notifeeNotifier';
import type {Services} from './Services';

/** The only importer of the device adapters. */
export function createDeviceServices(): Services {
  const {apiUrl, hasMapsKey} = parseBuildConfig(Config, __DEV__);
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    api: createHttpApiClient(apiUrl),
    billing: createNativeBilling(),
    clock: systemClock,
    compass: nativeCompass,
    connectivity: createNetInfoConnectivity(),
    database: createDatabase(createOpSqliteDriver()),
    dateTimePicker: nativeDateTimePicker,
    deviceLocale: nativeDeviceLocale,
    documentPicker: nativeDocumentPicker,
    flagStore: AsyncStorage,
    focusShield: nativeFocusShield,
    linkOpener: Linking,
    locationProvider: createNativeLocationProvider(),
    notifier: createNotifeeNotifier(AsyncStorage),
    MapView: hasMapsKey ? GoogleMapView : null,
    SafeAreaProvider,
    createUuid,
    hideNativeSplash() {
      BootSplash.hide({fade: true});
    },
    setNativeAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    },
  };
}
