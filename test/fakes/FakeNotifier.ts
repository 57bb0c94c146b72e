import type {Clock} from '../../src/services/device/Clock';
import type {
  CheckInAction,
  CheckInHandler,
  NotificationPermission,
  Notifier,
  Reminder,
} from '../../src/services/notifications/Notifier';

function sortReminders(reminders: Map<string, Reminder>): Reminder[] {
  return [...reminders.values()].sort(
    (first, second) => first.firesAt.getTime() - second.firesAt.getTime(),
  );
}

/** Records calls, and displays each pending reminder once `clock` reaches its time. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'notDetermined';
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  isExactAlarmAllowed = true;
  /** Simulates an inexact alarm. */
  deliveryDelayMs = 0;
  shouldFailScheduling = false;
  exactAlarmSettingsOpenCount = 0;
  readonly scheduleCalls: Reminder[] = [];
  readonly cancelledIds: string[] = [];
  private readonly pendingReminders = new Map<string, Reminder>();
  private readonly displayedReminders = new Map<string, Reminder>();
  private checkInHandler: CheckInHandler | null = null;

  constructor(private readonly clock: Clock) {}

  async schedule(reminder: Reminder): Promise<void> {
    if (this.shouldFailScheduling) {
      throw new Error('shouldFailScheduling is set');
    }
    if (reminder.firesAt <= this.clock.getNow()) {
      throw new RangeError(`firesAt of "${reminder.id}" is not in the future`);
    }
    this.scheduleCalls.push(reminder);
    if (this.isExactAlarmAllowed || !reminder.isExact) {
      this.pendingReminders.set(reminder.id, reminder);
    }
  }

  async cancel(ids: string[]): Promise<void> {
    this.cancelledIds.push(...ids);
    ids.forEach(id => this.pendingReminders.delete(id));
  }

  async dismiss(ids: string[]): Promise<void> {
    ids.forEach(id => this.displayedReminders.delete(id));
  }

  async cancelAll(): Promise<void> {
    this.pendingReminders.clear();
    this.displayedReminders.clear();
  }

  /** Soonest first. */
  async listPending(): Promise<Reminder[]> {
    this.deliverDueReminders();
    return sortReminders(this.pendingReminders);
  }

  /** Oldest first. */
  async listDisplayed(): Promise<Reminder[]> {
    this.deliverDueReminders();
    return sortReminders(this.displayedReminders);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'notDetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async hasExactAlarmAccess(): Promise<boolean> {
    return this.isExactAlarmAllowed;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  setCheckInHandler(handler: CheckInHandler): void {
    this.checkInHandler = handler;
  }

  /** Presses a button of a check-in. As on a phone, that dismisses the notification. */
  async pressAction(
    {id, checkIn, language}: Reminder,
    action: CheckInAction,
  ): Promise<void> {
    if (checkIn === null || this.checkInHandler === null) {
      throw new Error(`Reminder "${id}" has no check-in or no handler is set`);
    }
    this.displayedReminders.delete(id);
    await this.checkInHandler({action, checkIn, language});
  }

  private deliverDueReminders(): void {
    const cutoffMs = this.clock.getNow().getTime() - this.deliveryDelayMs;
    for (const [id, reminder] of this.pendingReminders) {
      if (reminder.firesAt.getTime() <= cutoffMs) {
        this.pendingReminders.delete(id);
        this.displayedReminders.set(id, reminder);
      }
    }
  }
}
