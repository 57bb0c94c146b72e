import type {CheckIn, ReminderKind} from '../../model/reminders/reminderEvent';
import type {Language} from '../../model/settings/settings';

export type NotificationPermission = 'granted' | 'denied' | 'notDetermined';

export const CHECK_IN_ACTIONS = ['yes', 'later'] as const;

export type CheckInAction = (typeof CHECK_IN_ACTIONS)[number];

export interface ReminderContent {
  /** Selects the Android channel and the urgency. */
  kind: ReminderKind;
  title: string;
  /** Plain text with one message per line. */
  body: string;
  language: Language;
  /** The check-in that the reminder's buttons answer. */
  checkIn: CheckIn | null;
}

export interface Reminder extends ReminderContent {
  id: string;
  firesAt: Date;
  /** Must be false without exact-alarm access, or Android drops the reminder. */
  isExact: boolean;
  /** Stored with the reminder, so that an unchanged one is not scheduled again. */
  fingerprint: string;
}

export interface PendingReminder {
  id: string;
  /** Null when the system may have dropped the reminder's alarm. */
  fingerprint: string | null;
}

type DisplayedReminder = Pick<Reminder, 'id' | 'checkIn'>;

export interface CheckInResponse {
  action: CheckInAction;
  checkIn: CheckIn;
  /** The language of the reminder that was answered. */
  language: Language;
}

export type CheckInHandler = (response: CheckInResponse) => Promise<void>;

export interface Notifier {
  /** Replaces a pending reminder with the same id. Rejects unless `firesAt` is in the future. */
  schedule(reminder: Reminder): Promise<void>;
  /** Removes pending reminders. Displayed ones stay. */
  cancel(ids: string[]): Promise<void>;
  /** Removes displayed reminders. Pending ones stay. */
  dismiss(ids: string[]): Promise<void>;
  /** Removes every pending and displayed reminder. */
  cancelAll(): Promise<void>;
  listPending(): Promise<PendingReminder[]>;
  listDisplayed(): Promise<DisplayedReminder[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only if the system still allows a prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Always true on iOS. */
  hasExactAlarmAccess(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** `handler` receives button presses in the foreground and in the background. */
  setCheckInHandler(handler: CheckInHandler): void;
}
