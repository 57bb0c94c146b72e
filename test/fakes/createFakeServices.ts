import {v4 as createUuid} from 'uuid';
import {FakeBilling} from '../../dev/standIns/FakeBilling';
import {createDatabase} from '../../src/services/db/Database';
import type {Clock} from '../../src/services/device/Clock';
import type {Services} from '../../src/services/Services';
import {FakeCompass} from './FakeCompass';
import {fakeDateTimePicker} from './fakeDateTimePicker';
import {FakeDevice} from './FakeDevice';
import {FakeDocumentPicker} from './FakeDocumentPicker';
import {FakeFlagStore} from './FakeFlagStore';
import {FakeFocusShield} from './FakeFocusShield';
import {FakeNotifier} from './FakeNotifier';
import {FakeSafeAreaProvider} from './FakeSafeAreaProvider';
import type {SqlJsDriver} from './sqlJsDriver';

export interface FakeServices extends Services {
  /** The same objects that the app uses, typed so that tests and scenarios can control them. */
  fakes: {
    billing: FakeBilling;
    compass: FakeCompass;
    device: FakeDevice;
    documentPicker: FakeDocumentPicker;
    focusShield: FakeFocusShield;
    notifier: FakeNotifier;
    sqlDriver: SqlJsDriver;
  };
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('Network Error'));
}

/** The server is unreachable until a caller replaces `api` or one of its methods. */
export function createFakeServices(
  sqlDriver: SqlJsDriver,
  clock: Clock,
): FakeServices {
  const fakes = {
    billing: new FakeBilling(clock),
    compass: new FakeCompass(),
    device: new FakeDevice(),
    documentPicker: new FakeDocumentPicker(),
    focusShield: new FakeFocusShield(clock),
    notifier: new FakeNotifier(clock),
    sqlDriver,
  };
  return {
    fakes,
    platform: 'ios',
    api: {
      searchPlaces: rejectRequest,
      listMosques: rejectRequest,
      checkEntitlement: rejectRequest,
    },
    billing: fakes.billing,
    clock,
    compass: fakes.compass,
    connectivity: fakes.device,
    database: createDatabase(sqlDriver),
    dateTimePicker: fakeDateTimePicker,
    deviceLocale: fakes.device,
    documentPicker: fakes.documentPicker,
    flagStore: new FakeFlagStore(),
    focusShield: fakes.focusShield,
    linkOpener: fakes.device,
    locationProvider: fakes.device,
    notifier: fakes.notifier,
    MapView: null,
    SafeAreaProvider: FakeSafeAreaProvider,
    createUuid,
    hideNativeSplash() {},
    setNativeAppearance() {},
  };
}
