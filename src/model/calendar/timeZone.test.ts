import {
  createInstant,
  getClockTime,
  getLocalDate,
  getUtcOffsetMinutes,
} from './timeZone';

it.each([
  ['Asia/Dubai', '2027-01-09'],
  ['America/Los_Angeles', '2027-01-08'],
])('returns the date in %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2027-01-09T06:00Z'), timeZone)).toBe(expected);
});

it('returns the clock time in a zone with a 45-minute offset', () => {
  expect(getClockTime(new Date('2027-01-09T06:00Z'), 'Asia/Kathmandu')).toBe(
    '11:45',
  );
});

it('moves a time skipped by a clock change forward', () => {
  expect(createInstant('2027-03-14', '02:30', 'America/Toronto')).toEqual(
    new Date('2027-03-14T07:30Z'),
  );
});

it('names an unknown zone in its error', () => {
  expect(() => getUtcOffsetMinutes(new Date(0), 'Mars/Olympus')).toThrow(
    'Mars/Olympus',
  );
});
