import {PARIS, TORONTO} from '../../../test/schedule/locations';
import {addMinutes} from '../calendar/duration';
import {calculateDaySchedule, calculateIqama} from '.';

const settings = {location: TORONTO, method: 'ISNA', madhab: 'Shafi'} as const;

it('returns null for a prayer without a row', () => {
  const offsets = [
    {prayer: 'fajr', minutesAfter: 20, fixedTime: null},
  ] as const;
  expect(calculateIqama('2027-03-14', 'dhuhr', offsets, settings)).toBeNull();
});

// Dhuhr is at 13:28 on the first day of summer time.
it.each([
  [null, '13:38', null],
  ['13:45', '13:45', null],
  ['13:28', '13:28', null],
  ['13:15', '13:38', 'beforeAdhan'],
  ['18:00', '13:38', 'afterEnd'],
])(
  'resolves a fixed Dhuhr time of %s to %s',
  (fixedTime, expected, fallbackReason) => {
    const offsets = [{prayer: 'dhuhr', minutesAfter: 10, fixedTime}] as const;
    expect(calculateIqama('2027-03-14', 'dhuhr', offsets, settings)).toEqual({
      startsAt: new Date(`2027-03-14T${expected}-04:00`),
      isJumuah: false,
      fallbackReason,
    });
  },
);

it('falls back from a fixed Fajr time after sunrise', () => {
  const offsets = [
    {prayer: 'fajr', minutesAfter: 20, fixedTime: '06:30'},
  ] as const;
  expect(
    calculateIqama('2027-06-21', 'fajr', offsets, settings)?.fallbackReason,
  ).toBe('afterEnd');
});

it('puts a fixed Isha time after midnight on the next date', () => {
  const offsets = [
    {prayer: 'isha', minutesAfter: 10, fixedTime: '00:15'},
  ] as const;
  expect(
    calculateIqama('2027-05-25', 'isha', offsets, {
      ...settings,
      location: PARIS,
    })?.startsAt,
  ).toEqual(new Date('2027-05-26T00:15+02:00'));
});

it('falls back from an evening time when Isha starts after midnight', () => {
  const offsets = [
    {prayer: 'isha', minutesAfter: 10, fixedTime: '23:45'},
  ] as const;
  expect(
    calculateIqama('2027-06-21', 'isha', offsets, {
      ...settings,
      location: PARIS,
    })?.fallbackReason,
  ).toBe('beforeAdhan');
});

it('limits an offset to the minute before the next prayer', () => {
  const shortTwilight = {...settings, method: 'Custom', ishaAngle: 9} as const;
  const offsets = [
    {prayer: 'maghrib', minutesAfter: 60, fixedTime: null},
  ] as const;
  expect(
    calculateIqama('2027-03-20', 'maghrib', offsets, shortTwilight)?.startsAt,
  ).toEqual(
    addMinutes(
      calculateDaySchedule('2027-03-20', shortTwilight).times.isha,
      -1,
    ),
  );
});

it.each([
  ['2027-01-08', '13:30', true],
  ['2027-01-09', '13:00', false],
])(
  "uses the Jumu'ah row only on Friday: %s at %s",
  (date, expected, isJumuah) => {
    const offsets = [
      {prayer: 'dhuhr', minutesAfter: 10, fixedTime: '13:00'},
      {prayer: 'jumuah', minutesAfter: 10, fixedTime: '13:30'},
    ] as const;
    expect(calculateIqama(date, 'dhuhr', offsets, settings)).toMatchObject({
      startsAt: new Date(`${date}T${expected}-05:00`),
      isJumuah,
    });
  },
);
