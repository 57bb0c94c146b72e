import type {ComponentType, PropsWithChildren} from 'react';
import type {Appearance} from '../model/settings/settings';
import type {ApiClient} from './api/ApiClient';
import type {Billing} from './billing/Billing';
import type {Compass} from './compass/Compass';
import type {Database} from './db/Database';
import type {Clock} from './device/Clock';
import type {Connectivity} from './device/Connectivity';
import type {DateTimePicker} from './device/DateTimePicker';
import type {DeviceLocale} from './device/DeviceLocale';
import type {FlagStore} from './device/FlagStore';
import type {LinkOpener} from './device/LinkOpener';
import type {DocumentPicker} from './documents/DocumentPicker';
import type {FocusShield} from './focus/FocusShield';
import type {LocationProvider} from './location/LocationProvider';
import type {MapView} from './maps/MapView';
import type {Notifier} from './notifications/Notifier';

/** Everything that the app needs from the device. The entry point creates it. */
export interface Services {
  platform: 'ios' | 'android';
  api: ApiClient;
  billing: Billing;
  clock: Clock;
  compass: Compass;
  connectivity: Connectivity;
  database: Database;
  dateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  flagStore: FlagStore;
  focusShield: FocusShield;
  linkOpener: LinkOpener;
  locationProvider: LocationProvider;
  notifier: Notifier;
  /** Null when the build has no Google Maps key. */
  MapView: MapView | null;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  createUuid(): string;
  hideNativeSplash(): void;
  /** Makes system views, such as pickers and the keyboard, follow the app's setting. */
  setNativeAppearance(appearance: Appearance): void;
}
