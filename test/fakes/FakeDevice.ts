import type {PositionResult} from '../../src/model/location/position';
import type {DevicePreferences} from '../../src/model/settings/configuration';
import type {Connectivity} from '../../src/services/device/Connectivity';
import type {DeviceLocale} from '../../src/services/device/DeviceLocale';
import type {LinkOpener} from '../../src/services/device/LinkOpener';
import type {LocationProvider} from '../../src/services/location/LocationProvider';

/** A phone in Toronto. Change a field to change what it reports. */
export class FakeDevice
  implements Connectivity, DeviceLocale, LinkOpener, LocationProvider
{
  preferences: DevicePreferences = {
    language: 'en',
    timeZone: 'America/Toronto',
    uses24HourClock: false,
  };
  position: PositionResult = {
    status: 'found',
    coordinates: {latitude: 43.6532, longitude: -79.3832},
  };
  hasNetwork = true;
  /** The app's system settings page is recorded as `app-settings:`. */
  readonly openedUrls: string[] = [];

  getPreferences(): DevicePreferences {
    return {...this.preferences};
  }

  async getPosition(): Promise<PositionResult> {
    return this.position;
  }

  async isConnected(): Promise<boolean> {
    return this.hasNetwork;
  }

  async openURL(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSettings(): Promise<void> {
    return this.openURL('app-settings:');
  }
}
