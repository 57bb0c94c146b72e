import {
  calculateQiblaTarget,
  getCompassPoint,
  roundBearing,
} from './qiblaTarget';

it.each([
  ['the Kaaba', 'atKaaba', 21.4225, 39.8262],
  ["the city list's Makkah", 'atKaaba', 21.4266, 39.8256],
  ['Mina', 'inMakkah', 21.4133, 39.8933],
  ['Jeddah', 'near', 21.5433, 39.1728],
  ['Madinah', 'far', 24.4686, 39.6142],
])('classifies %s as %s', (_name, expected, latitude, longitude) => {
  expect(
    calculateQiblaTarget({latitude, longitude}, new Date('2027-05-12'))
      .proximity,
  ).toBe(expected);
});

it.each([
  [22, 'n'],
  [54.6, 'ne'],
  [119, 'se'],
  [292, 'w'],
  [359, 'n'],
])('maps bearing %d to compass point %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});

it.each([
  [359.6, 0],
  [-10.1, 350],
])('rounds bearing %d to %d', (degrees, expected) => {
  expect(roundBearing(degrees)).toBe(expected);
});
