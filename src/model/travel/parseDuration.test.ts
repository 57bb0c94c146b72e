import {Formatter} from '../../i18n/formatter';
import {parseDurationMinutes} from './parseDuration';

it.each([
  ['7', 420],
  ['7:30', 450],
  [' 07 : 05 ', 425],
  ['7 30', 450],
  ['7:30 h', 450],
  ['7.5', 450],
  ['7,5', 450],
  ['7.75', 465],
  ['7.2 hours', 432],
  ['7h30', 450],
  ['7H 30M', 450],
  ['7 hrs. 30 mins.', 450],
  ['7 hours and 30 minutes', 450],
  ['7 hr, 30 min', 450],
  ['450 min', 450],
  ['0:45', 45],
  ['٧:٣٠', 450],
  ['۷:۳۰', 450],
  ['٧٫٥', 450],
  ['\u200f٧ س ٣٠ د', 450],
  ['٧ ساعات ونصف', 450],
  ['ساعه و ربع', 75],
  ['ساعتان', 120],
  ['نصف ساعة', 30],
])('parses "%s" as %d minutes', (text, expected) => {
  expect(parseDurationMinutes(text)).toBe(expected);
});

it.each([
  '',
  ' ',
  'long',
  '-2',
  '7:75',
  '7:30:00',
  '1e3',
  '7 days',
  '7.30',
  '7,30 hrs',
])('rejects "%s"', text => {
  expect(parseDurationMinutes(text)).toBeNull();
});

it.each(['en', 'ar'])(
  'parses every duration up to 24 hours as formatted in "%s"',
  language => {
    const formatter = new Formatter(language, false);
    const durations = Array.from({length: 1440}, (_, index) => index + 1);

    expect(
      durations.map(minutes =>
        parseDurationMinutes(formatter.formatDuration(minutes)),
      ),
    ).toEqual(durations);
  },
);
