import type {Entitlement} from '../entitlement/entitlement';
import type {FocusConfig} from '../focus/focusConfig';
import type {TrackingPause} from '../progress/trackingPause';
import type {FastReminderSetting} from '../ramadan/fastReminder';
import type {RamadanPeriod} from '../ramadan/period';
import type {ReadingBlock} from '../ramadan/readingBlock';
import type {IqamaOffset} from '../schedule/iqama';
import type {Language, NamedCalculationSettings, Settings} from './settings';

/** The phone's own settings. */
export interface DevicePreferences {
  language: Language;
  timeZone: string;
  uses24HourClock: boolean;
}

/** One consistent snapshot of the small inputs that screens and schedule planners share. */
export interface Configuration {
  settings: Settings;
  device: DevicePreferences;
  /** The chosen language, else the phone's. */
  language: Language;
  /** Null until a location is set. */
  calculation: NamedCalculationSettings | null;
  iqamaOffsets: IqamaOffset[];
  focusConfig: FocusConfig;
  trackingPauses: TrackingPause[];
  adjustedRamadans: RamadanPeriod[];
  fastReminders: FastReminderSetting[];
  readingBlocks: ReadingBlock[];
  /** Null for a user who never subscribed. */
  entitlement: Entitlement | null;
}
