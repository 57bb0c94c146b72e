import {getDefaultTiming, getNoteLength, isLoggable} from './prayerLog';

// On 12 May 2027: Fajr 04:20, Dhuhr 13:15, Asr 17:13.
const settings = {
  location: {
    latitude: 43.6532,
    longitude: -79.3832,
    timeZone: 'America/Toronto',
  },
  method: 'ISNA',
  madhab: 'Shafi',
};

it.each([
  ['a started prayer', '2027-05-12', 'dhuhr', true],
  ['a prayer that has not started', '2027-05-12', 'asr', false],
  ['a prayer 7 days ago', '2027-05-05', 'fajr', true],
  ['a prayer 8 days ago', '2027-05-04', 'isha', false],
])('decides whether %s is loggable', (_name, date, prayer, expected) => {
  expect(
    isLoggable({date, prayer}, new Date('2027-05-12T14:30-04:00'), settings),
  ).toBe(expected);
});

it.each([
  ['2027-05-12', 'dhuhr', '17:10', 'onTime'],
  ['2027-05-12', 'dhuhr', '17:20', 'late'],
  ['2027-05-11', 'isha', '00:30', 'onTime'],
  ['2027-05-11', 'isha', '04:30', 'late'],
])(
  'marks %s %s logged at %s on 12 May as %s',
  (date, prayer, time, expected) => {
    expect(
      getDefaultTiming(
        {date, prayer},
        new Date(`2027-05-12T${time}-04:00`),
        settings,
      ),
    ).toBe(expected);
  },
);

it('counts a surrogate pair as one character', () => {
  expect(getNoteLength('a\u{1F54C}')).toBe(2);
});
