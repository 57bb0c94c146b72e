import {Formatter} from './formatter';

const english = new Formatter('en', false);
const arabic = new Formatter('ar', false);

it.each([
  ['00:28', '12:28 AM'],
  ['12:05', '12:05 PM'],
  ['17:14', '5:14 PM'],
])('formats %s on a 12-hour phone as %s', (time, expected) => {
  expect(english.formatClockTime(time)).toBe(expected);
});

it('formats a time on a 24-hour phone', () => {
  expect(new Formatter('en', true).formatClockTime('00:28')).toBe('00:28');
});

it('formats an Arabic time with Arabic-Indic digits', () => {
  expect(arabic.formatClockTime('20:33')).toBe('٨:٣٣ م');
});

it.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [5, '٥ دقائق'],
  [20, '٢٠ دقيقة'],
  [180, '٣ ساعات'],
  [75, 'ساعة و١٥ دقيقة'],
])('formats %i minutes in Arabic as %s', (minutes, expected) => {
  expect(arabic.formatDuration(minutes)).toBe(expected);
});

it.each([
  [0.42, '0.4 km'],
  [10496.3, '10,496 km'],
])('formats %d kilometres as %s', (kilometers, expected) => {
  expect(english.formatDistance(kilometers)).toBe(expected);
});

it('does not group the digits of a year', () => {
  expect(arabic.formatDate('2027-05-12', 'withYear')).toBe('١٢ مايو ٢٠٢٧');
});

it("names Friday's Dhuhr Jumu'ah", () => {
  expect(english.formatPrayerName('dhuhr', '2027-01-08')).toBe("Jumu'ah");
});

it('gives Arabic prayer names the article', () => {
  expect(arabic.formatPrayerName('fajr')).toBe('الفجر');
});
