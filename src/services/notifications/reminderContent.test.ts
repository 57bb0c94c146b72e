import {createReminderInputs} from '../../../test/reminders/createReminderInputs';
import {Formatter} from '../../i18n/formatter';
import {PLAN_LIMITS, planReminders} from '../../model/reminders/plan';
import {createReminderContent} from './reminderContent';

const FRIDAY_DHUHR = {date: '2027-05-14', prayer: 'dhuhr'};

function formatEvents(events, language = 'en') {
  return createReminderContent(
    {events},
    new Formatter(language, false),
    'America/Toronto',
  );
}

function createEvent(time, fields) {
  return {...fields, firesAt: new Date(`2027-05-14T${time}:00-04:00`)};
}

it.each([
  [
    "Time for Jumu'ah",
    "Jumu'ah begins at 1:15 PM.",
    createEvent('13:15', {kind: 'adhan', ...FRIDAY_DHUHR}),
  ],
  [
    "Iqama for Jumu'ah",
    'The congregation begins at 2:00 PM.',
    createEvent('14:00', {kind: 'iqama', ...FRIDAY_DHUHR, isJumuah: true}),
  ],
  [
    'Iqama for Dhuhr',
    'The congregation begins at 1:30 PM.',
    createEvent('13:30', {kind: 'iqama', ...FRIDAY_DHUHR, isJumuah: false}),
  ],
  [
    'Suhoor ends in 30 min',
    'Fajr begins at 4:20 AM.',
    createEvent('03:50', {kind: 'suhoor', remainingMinutes: 30}),
  ],
  [
    'Suhoor has ended',
    'Fajr begins at 4:20 AM.',
    createEvent('04:20', {kind: 'suhoor', remainingMinutes: 0}),
  ],
  [
    '10 min until iftar',
    'Maghrib begins at 8:33 PM.',
    createEvent('20:23', {kind: 'iftar', remainingMinutes: 10}),
  ],
  [
    'Time for iftar',
    'Maghrib begins at 8:33 PM.',
    createEvent('20:33', {kind: 'iftar', remainingMinutes: 0}),
  ],
  [
    'Quran reading for 20 min',
    'Your reading time begins at 9:00 PM.',
    createEvent('21:00', {kind: 'reading', durationMinutes: 20}),
  ],
])('reads "%s"', (title, body, event) => {
  expect(formatEvents([event])).toMatchObject({title, body});
});

it.each([
  [1, 'الإفطار بعد دقيقة'],
  [2, 'الإفطار بعد دقيقتين'],
  [10, 'الإفطار بعد ١٠ دقائق'],
  [20, 'الإفطار بعد ٢٠ دقيقة'],
])(
  'counts %i minutes until iftar in Arabic',
  (remainingMinutes, expectedTitle) => {
    const event = createEvent('20:00', {kind: 'iftar', remainingMinutes});

    expect(formatEvents([event], 'ar').title).toBe(expectedTitle);
  },
);

it('keeps both messages and the buttons when an iqama and a check-in share a minute', () => {
  const inputs = createReminderInputs('2027-05-12T17:00:00-04:00', {
    settings: {iqamaEnabled: true, checkInEnabled: true},
    iqamaOffsets: [{prayer: 'asr', minutesAfter: 30, fixedTime: null}],
  });

  const [{events}] = planReminders(inputs, PLAN_LIMITS.ios);

  expect(formatEvents(events)).toMatchObject({
    kind: 'iqama',
    title: 'Iqama for Asr',
    body: 'The congregation begins at 5:43 PM.\nDid you pray Asr?',
    checkIn: {date: '2027-05-12', prayer: 'asr', canSnooze: true},
  });
});
