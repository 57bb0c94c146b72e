import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import {z} from 'zod';
import {i18n} from '../../i18n/i18n';
import {MS_PER_DAY} from '../../model/calendar/duration';
import {isLocalDate} from '../../model/calendar/localDate';
import {
  type CheckIn,
  REMINDER_KINDS,
  type ReminderKind,
} from '../../model/reminders/reminderEvent';
import {PRAYERS} from '../../model/schedule';
import {type Language, LANGUAGES} from '../../model/settings/settings';
import {LIGHT_COLORS} from '../../theme/colors';
import {
  CHECK_IN_ACTIONS,
  type CheckInAction,
  type CheckInResponse,
  type Reminder,
} from './Notifier';

/** Android fixes a channel's sound and importance at creation. Increment this to change them. */
const CHANNEL_VERSION = 1;

/** Android discards an app's new notifications while 50 are displayed, or 25 on some versions. */
const DISPLAY_TIMEOUT_MS = MS_PER_DAY;

const TIME_SENSITIVE_KINDS: readonly ReminderKind[] = [
  'adhan',
  'iqama',
  'suhoor',
  'iftar',
];

const checkInDataSchema = z.object({
  language: z.enum(LANGUAGES),
  date: z.string().refine(isLocalDate),
  prayer: z.enum(PRAYERS),
  canSnooze: z.stringbool(),
});

function getChannelId(kind: ReminderKind): string {
  return `${kind}-v${CHANNEL_VERSION}`;
}

function getCategoryId(canSnooze: boolean): string {
  return canSnooze ? 'checkIn' : 'snoozedCheckIn';
}

function getImportance(kind: ReminderKind): AndroidImportance {
  return TIME_SENSITIVE_KINDS.includes(kind)
    ? AndroidImportance.HIGH
    : AndroidImportance.DEFAULT;
}

function listActions(
  canSnooze: boolean,
  language: Language,
): {id: CheckInAction; title: string}[] {
  const t = i18n.getFixedT(language);
  return CHECK_IN_ACTIONS.filter(id => canSnooze || id !== 'later').map(id => ({
    id,
    title: t(`reminders.checkIn.${id}`),
  }));
}

export function buildChannels(language: Language): AndroidChannel[] {
  const t = i18n.getFixedT(language);
  return REMINDER_KINDS.map(kind => ({
    id: getChannelId(kind),
    name: t(`reminders.${kind}.name`),
    importance: getImportance(kind),
    // Notifee's channels and iOS notifications are silent unless `sound` is given.
    sound: 'default',
  }));
}

export function buildCategories(language: Language): IOSNotificationCategory[] {
  return [true, false].map(canSnooze => ({
    id: getCategoryId(canSnooze),
    actions: listActions(canSnooze, language),
  }));
}

export function buildNotification(reminder: Reminder): Notification {
  const {id, kind, title, body, language, checkIn, fingerprint} = reminder;
  const actions = checkIn ? listActions(checkIn.canSnooze, language) : [];
  return {
    id,
    title,
    body,
    data: {
      fingerprint,
      language,
      // Notifee rejects booleans in `data`.
      ...(checkIn && {...checkIn, canSnooze: String(checkIn.canSnooze)}),
    },
    android: {
      channelId: getChannelId(kind),
      importance: getImportance(kind),
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.primary,
      timestamp: reminder.firesAt.getTime(),
      showTimestamp: true,
      timeoutAfter: kind === 'renewal' ? undefined : DISPLAY_TIMEOUT_MS,
      // Notifee parses Android text as HTML, which ignores a newline.
      style: {type: AndroidStyle.BIGTEXT, text: body.replace(/\n/g, '<br>')},
      pressAction: {id: 'default'},
      actions: actions.map(action => ({
        title: action.title,
        pressAction: {id: action.id},
      })),
    },
    ios: {
      sound: 'default',
      interruptionLevel: TIME_SENSITIVE_KINDS.includes(kind)
        ? 'timeSensitive'
        : 'active',
      ...(checkIn && {categoryId: getCategoryId(checkIn.canSnooze)}),
    },
  };
}

/**
 * Doze spaces allow-while-idle alarms nine minutes apart. An alarm clock is exempt, but
 * shows as the phone's next alarm, so only the time-sensitive kinds use it.
 */
function getAlarmType({kind, isExact}: Reminder): AlarmType {
  if (!isExact) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  return TIME_SENSITIVE_KINDS.includes(kind)
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Android's `ExpiredReminderReceiver` reads `timestamp` to drop stale triggers at boot. */
export function buildTrigger(reminder: Reminder): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.firesAt.getTime(),
    alarmManager: {type: getAlarmType(reminder)},
  };
}

/** Null unless `notification` carries a check-in. */
export function parseCheckInData(
  notification: Notification | undefined,
): {checkIn: CheckIn; language: Language} | null {
  const {data} = checkInDataSchema.safeParse(notification?.data);
  if (data === undefined) {
    return null;
  }
  const {language, ...checkIn} = data;
  return {checkIn, language};
}

/** Null for every event but a press on a check-in's button. */
export function parseCheckInResponse({
  type,
  detail,
}: Event): CheckInResponse | null {
  const action = CHECK_IN_ACTIONS.find(id => id === detail.pressAction?.id);
  if (type !== EventType.ACTION_PRESS || action === undefined) {
    return null;
  }
  const data = parseCheckInData(detail.notification);
  return data && {...data, action};
}
