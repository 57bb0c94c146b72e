import type {Formatter} from '../../i18n/formatter';
import {addMinutes} from '../../model/calendar/duration';
import type {PlannedReminder} from '../../model/reminders/plan';
import type {CheckIn, ReminderEvent} from '../../model/reminders/reminderEvent';
import type {ReminderContent} from './Notifier';

export function formatCheckInQuestion(
  {prayer, date}: CheckIn,
  formatter: Formatter,
): string {
  return formatter.t('reminders.checkIn.question', {
    prayer: formatter.formatPrayerName(prayer, date),
  });
}

function formatEvent(
  event: ReminderEvent,
  formatter: Formatter,
  timeZone: string,
): Pick<ReminderContent, 'title' | 'body'> {
  const {t} = formatter;
  switch (event.kind) {
    case 'adhan':
    case 'iqama':
    case 'checkIn': {
      // Without a Jumu'ah time, Friday's iqama is that of Dhuhr and is named so.
      const hasDailyName = event.kind === 'iqama' && !event.isJumuah;
      const values = {
        prayer: formatter.formatPrayerName(
          event.prayer,
          hasDailyName ? undefined : event.date,
        ),
        time: formatter.formatTime(
          event.kind === 'checkIn' ? event.startsAt : event.firesAt,
          timeZone,
        ),
      };
      return {
        title: t(`reminders.${event.kind}.title`, values),
        body: t(`reminders.${event.kind}.body`, values),
      };
    }
    case 'suhoor':
    case 'iftar': {
      const {kind, firesAt, remainingMinutes} = event;
      const duration = formatter.formatMinutes(remainingMinutes);
      const boundary = addMinutes(firesAt, remainingMinutes);
      return {
        title:
          remainingMinutes === 0
            ? t(`reminders.${kind}.title`)
            : t(`reminders.${kind}.earlyTitle`, {duration}),
        body: t(`reminders.${kind}.body`, {
          time: formatter.formatTime(boundary, timeZone),
        }),
      };
    }
    case 'reading':
      return {
        title: t('reminders.reading.title', {
          duration: formatter.formatDuration(event.durationMinutes),
        }),
        body: t('reminders.reading.body', {
          time: formatter.formatTime(event.firesAt, timeZone),
        }),
      };
    case 'renewal':
      return {
        title: t('reminders.renewal.title'),
        body: t('reminders.renewal.body'),
      };
  }
}

/** The first event supplies the title and the first line. Each other event adds a line. */
export function createReminderContent(
  {events}: PlannedReminder,
  formatter: Formatter,
  timeZone: string,
): ReminderContent {
  const [firstEvent, ...otherEvents] = events;
  const {title, body} = formatEvent(firstEvent, formatter, timeZone);
  const otherLines = otherEvents.map(event =>
    event.kind === 'checkIn'
      ? formatCheckInQuestion(event, formatter)
      : formatEvent(event, formatter, timeZone).title,
  );
  const [checkIn = null] = events
    .filter(event => event.kind === 'checkIn')
    .map(({date, prayer, canSnooze}) => ({date, prayer, canSnooze}));
  return {
    kind: firstEvent.kind,
    title,
    body: [body, ...otherLines].join('\n'),
    language: formatter.language,
    checkIn,
  };
}
