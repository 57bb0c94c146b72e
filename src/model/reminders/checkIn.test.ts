import {createReminderInputs} from '../../../test/reminders/createReminderInputs';
import {findDueCheckIn} from './checkIn';

// Toronto, 2027-05-12: Dhuhr 13:15, Asr 17:13, Maghrib 20:33 and Isha 22:09.
const ASR = {date: '2027-05-12', prayer: 'asr'};

function findCheckInAt(time, overrides) {
  return findDueCheckIn(
    createReminderInputs(`2027-05-12T${time}:00-04:00`, overrides),
  );
}

function snoozeAsrUntil(time) {
  return {snoozes: [{...ASR, remindAt: `2027-05-12T${time}:00-04:00`}]};
}

it.each([
  ['00:30', {date: '2027-05-11', prayer: 'isha'}],
  ['17:42', {date: '2027-05-12', prayer: 'dhuhr'}],
  ['17:43', ASR],
])('at %s returns the latest due check-in', (time, expectedKey) => {
  expect(findCheckInAt(time)).toMatchObject({...expectedKey, canSnooze: true});
});

it.each([
  ['logged', {logs: [ASR]}],
  ['snoozed', snoozeAsrUntil('18:00')],
  ['not selected', {settings: {checkInPrayers: ['dhuhr']}}],
  [
    'on a paused date',
    {trackingPauses: [{id: 'a', startDate: '2027-05-12', endDate: null}]},
  ],
])('returns null when the latest prayer is %s', (_name, overrides) => {
  expect(findCheckInAt('17:59', overrides)).toBeNull();
});

it.each(['18:00', '21:10'])(
  'returns a snooze that ends at %s, without a second snooze',
  time => {
    expect(findCheckInAt(time, snoozeAsrUntil(time))).toMatchObject({
      ...ASR,
      canSnooze: false,
    });
  },
);

it('keeps the current check-in when the snooze of a logged prayer ends', () => {
  expect(
    findCheckInAt('21:10', {...snoozeAsrUntil('21:10'), logs: [ASR]}),
  ).toMatchObject({prayer: 'maghrib', canSnooze: true});
});

it('ignores a snooze that ends before its prayer starts, as after a move west', () => {
  expect(findCheckInAt('15:00', snoozeAsrUntil('15:00'))).toMatchObject({
    prayer: 'dhuhr',
  });
});
