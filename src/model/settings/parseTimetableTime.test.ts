import * as fc from 'fast-check';
import {createClockTime, isClockTime} from '../calendar/clockTime';
import {parseTimetableTime} from './parseTimetableTime';

it.each([
  '5:12',
  '05:12',
  '512',
  '0512',
  '5.12',
  '5,12',
  '5 12',
  ' 5 : 12 ',
  '17:12',
  '1712',
  '17h12',
  '17:12:00',
  '5:12 pm',
  '5:12PM',
  '5:12\u202fP.M.',
  '512p',
  '17:12 pm',
  '٥:١٢',
  '٥٫١٢',
  '۱۷:۱۲',
  '\u200f٥:١٢ م',
  'م 5:12',
  '٥:١٢ مساءً',
])('reads %j as an Asr at 17:12', text => {
  expect(parseTimetableTime(text, '17:00')).toBe('17:12');
});

it.each([
  ['5:12', '04:20', '05:12'],
  ['11:58', '12:05', '11:58'],
  ['12:05', '11:58', '12:05'],
  ['115', '13:15', '13:15'],
  ['12:15', '23:40', '00:15'],
  ['11:50', '00:10', '23:50'],
  ['0:15', '23:40', '00:15'],
  ['6', '18:10', '18:00'],
])('reads %j near %s as %s', (text, expectedTime, time) => {
  expect(parseTimetableTime(text, expectedTime)).toBe(time);
});

it.each([
  ['5:12 am', '05:12'],
  ['٥:١٢ ص', '05:12'],
  ['12:10 AM', '00:10'],
  ['12:10 PM', '12:10'],
])('prefers the period in %j to the expected time', (text, time) => {
  expect(parseTimetableTime(text, '17:00')).toBe(time);
});

it.each([
  '',
  ' ',
  'noon',
  '5:1',
  '5:60',
  '25:00',
  '51',
  '12345',
  '17:12 am',
  '0:15 pm',
  '5:12 xm',
  '5:12 5:30',
])('rejects %j', text => {
  expect(parseTimetableTime(text, '17:00')).toBeNull();
});

it('recovers a 12-hour time within 5 hours of the expected time', async () => {
  const convertMinutes = minutes =>
    createClockTime({
      hour: Math.floor(minutes / 60) % 24,
      minute: minutes % 60,
    });
  await fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1439}),
      fc.integer({min: -300, max: 300}),
      (minutes, errorMinutes) => {
        const time = convertMinutes(minutes);
        const text = (Math.floor(minutes / 60) % 12 || 12) + time.slice(3);
        const expectedTime = convertMinutes(minutes + errorMinutes + 1440);

        expect(parseTimetableTime(text, expectedTime)).toBe(time);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

it('returns a valid time or null for any text', async () => {
  await fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'0123579٥:. apm'), maxLength: 7}),
      text => {
        const time = parseTimetableTime(text, '12:00');

        expect(time === null || isClockTime(time)).toBe(true);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
