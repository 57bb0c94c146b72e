import type {Clock} from '../../src/services/device/Clock';
import type {
  NotificationPermission,
  Notifier,
} from '../../src/services/notifications/Notifier';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'notDetermined';
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';

  constructor(readonly clock: Clock) {}

  async cancelAll(): Promise<void> {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'notDetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }
}
