import type {PrayerKey} from '../logging/prayerLog';
import type {PrayerOccurrence} from '../schedule';

/** In order of precedence: the first kind in a merged reminder supplies its title and channel. */
export const REMINDER_KINDS = [
  'adhan',
  'iftar',
  'suhoor',
  'iqama',
  'reading',
  'checkIn',
  'renewal',
] as const;

/** The kinds that have a `<kind>Enabled` and a `<kind>Prayers` setting. */
export const PRAYER_REMINDER_KINDS = ['adhan', 'iqama', 'checkIn'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type PrayerReminderKind = (typeof PRAYER_REMINDER_KINDS)[number];

export interface CheckIn extends PrayerKey {
  /** False for the repetition that follows a snooze. */
  canSnooze: boolean;
}

interface AdhanEvent extends PrayerKey {
  kind: 'adhan';
  firesAt: Date;
}

interface IqamaEvent extends PrayerKey {
  kind: 'iqama';
  firesAt: Date;
  isJumuah: boolean;
}

export interface CheckInEvent extends CheckIn, PrayerOccurrence {
  kind: 'checkIn';
  firesAt: Date;
}

interface FastEvent {
  kind: 'suhoor' | 'iftar';
  firesAt: Date;
  /** Until Fajr for suhoor, and until Maghrib for iftar. */
  remainingMinutes: number;
}

interface ReadingEvent {
  kind: 'reading';
  firesAt: Date;
  durationMinutes: number;
}

/** Asks the user to open the app, which extends the plan. */
interface RenewalEvent {
  kind: 'renewal';
  firesAt: Date;
}

/** One reason to notify the user. `firesAt` is a whole minute. */
export type ReminderEvent =
  | AdhanEvent
  | IqamaEvent
  | CheckInEvent
  | FastEvent
  | ReadingEvent
  | RenewalEvent;
