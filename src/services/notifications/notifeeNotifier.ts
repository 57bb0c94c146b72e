import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Language} from '../../model/settings/settings';
import type {FlagStore} from '../device/FlagStore';
import {
  buildCategories,
  buildChannels,
  buildNotification,
  buildTrigger,
  parseCheckInData,
  parseCheckInResponse,
} from './notifeePayloads';
import type {
  NotificationPermission,
  Notifier,
  PendingReminder,
} from './Notifier';

const PERMISSION_REQUESTED_FLAG = 'reminders.hasRequestedPermission';

export function createNotifeeNotifier(flagStore: FlagStore): Notifier {
  const isAndroid = Platform.OS === 'android';
  /** By id, for the reminders that this process scheduled. */
  const scheduledFingerprints = new Map<string, string>();
  let registeredLanguage: Language | null = null;

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first prompt too.
    const isDetermined = isAndroid
      ? (await flagStore.getItem(PERMISSION_REQUESTED_FLAG)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
    return isDetermined ? 'denied' : 'notDetermined';
  }

  /**
   * A force stop deletes the alarms but not Notifee's record of them. It also ends the
   * process, so only an alarm that this process set is known to exist.
   */
  async function listAndroidPending(): Promise<PendingReminder[]> {
    return (await notifee.getTriggerNotificationIds()).map(id => ({
      id,
      fingerprint: scheduledFingerprints.get(id) ?? null,
    }));
  }

  async function listIosPending(): Promise<PendingReminder[]> {
    return (await notifee.getTriggerNotifications()).map(({notification}) => ({
      id: String(notification.id),
      fingerprint: String(notification.data?.fingerprint),
    }));
  }

  return {
    async schedule(reminder) {
      const {id, language, fingerprint} = reminder;
      if (language !== registeredLanguage) {
        await notifee.createChannels(buildChannels(language));
        await notifee.setNotificationCategories(buildCategories(language));
        registeredLanguage = language;
      }
      await notifee.createTriggerNotification(
        buildNotification(reminder),
        buildTrigger(reminder),
      );
      scheduledFingerprints.set(id, fingerprint);
    },
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    dismiss: ids => notifee.cancelDisplayedNotifications(ids),
    cancelAll() {
      // Android can still list the ids after this resolves.
      scheduledFingerprints.clear();
      return notifee.cancelAllNotifications();
    },
    listPending: isAndroid ? listAndroidPending : listIosPending,
    async listDisplayed() {
      return (await notifee.getDisplayedNotifications()).map(
        ({id, notification}) => ({
          id: String(id),
          checkIn: parseCheckInData(notification)?.checkIn ?? null,
        }),
      );
    },
    getPermission,
    async requestPermission() {
      // Android pauses the activity for a request, even when it is already granted.
      if ((await getPermission()) !== 'granted') {
        await notifee.requestPermission();
      }
      await flagStore.setItem(PERMISSION_REQUESTED_FLAG, 'true');
      return getPermission();
    },
    async hasExactAlarmAccess() {
      const {android} = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    setCheckInHandler(handler) {
      async function handleEvent(event: Event): Promise<void> {
        const response = parseCheckInResponse(event);
        if (response !== null) {
          await handler(response);
        }
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
