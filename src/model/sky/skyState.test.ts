import {getSkyState} from './skyState';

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
  ['01:00', 'night'],
  ['05:00', 'dawn'],
  ['09:00', 'morning'],
  ['14:00', 'midday'],
  ['18:00', 'afternoon'],
  ['21:00', 'dusk'],
  ['23:00', 'night'],
])('returns the phase at %s in Toronto in May: %s', (time, expected) => {
  expect(
    getSkyState(new Date(`2027-05-12T${time}-04:00`), settings).phase,
  ).toBe(expected);
});

it('puts the sun at the middle of its arc at solar noon', () => {
  expect(
    getSkyState(new Date('2027-05-12T13:14-04:00'), settings).arcFraction,
  ).toBeCloseTo(0.5);
});

it('starts the morning at a sunrise that precedes midnight', () => {
  const vorkuta = {latitude: 67.5, longitude: 64.05, timeZone: 'Europe/Moscow'};

  expect(
    getSkyState(new Date('2027-06-21T23:50+03:00'), {
      ...settings,
      location: vorkuta,
    }),
  ).toEqual({phase: 'morning', arcFraction: expect.closeTo(0.02)});
});
