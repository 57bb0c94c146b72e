import type {FocusConfig} from '../focus/focusConfig';
import type {PrayerLog} from '../logging/prayerLog';
import type {TrackingPause} from '../progress/trackingPause';
import type {FastReminderSetting} from '../ramadan/fastReminder';
import type {MissedFast} from '../ramadan/missedFast';
import type {RamadanPeriod} from '../ramadan/period';
import type {ReadingBlock} from '../ramadan/readingBlock';
import type {IqamaOffset} from '../schedule';
import type {Settings} from '../settings/settings';

/** An import adds these to the phone's own. */
export interface RecordLists {
  prayerLogs: PrayerLog[];
  missedFasts: MissedFast[];
  trackingPauses: TrackingPause[];
  ramadanPeriods: RamadanPeriod[];
  readingBlocks: ReadingBlock[];
}

export const RECORD_KINDS = [
  'prayerLogs',
  'missedFasts',
  'trackingPauses',
  'ramadanPeriods',
  'readingBlocks',
] as const;

/** An import replaces the phone's own with these, if the user asks it to. */
export interface Preferences {
  settings: Omit<Settings, 'onboarded'>;
  iqamaOffsets: IqamaOffset[];
  /** The app selection is valid only on the phone that made it. */
  focusConfig: Pick<FocusConfig, 'prayers' | 'days' | 'beforeMin' | 'afterMin'>;
  fastReminders: FastReminderSetting[];
}

export interface Records extends RecordLists {
  preferences: Preferences;
}

export function countRecords(lists: RecordLists): number {
  return RECORD_KINDS.reduce((total, kind) => total + lists[kind].length, 0);
}
