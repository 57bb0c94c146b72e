import * as fc from 'fast-check';
import {parseCoordinate, parseCoordinatePair} from './parseCoordinate';

it.each([
  ['43.65', 'latitude', 43.65],
  [' 43,65 ', 'latitude', 43.65],
  ['٢٤٫٧١ شمالًا', 'latitude', 24.71],
  ['33.9° S', 'latitude', -33.9],
  ['43°39′00″N', 'latitude', 43.65],
  ['−79.38', 'longitude', -79.38],
  ['79.38 west', 'longitude', -79.38],
  ['-0 30', 'longitude', -0.5],
])('parses "%s" as %s %d', (text, axis, expected) => {
  expect(parseCoordinate(text, axis)).toBeCloseTo(expected);
});

it.each([
  '',
  '91',
  '43.65 W',
  '-43 N',
  '43 75',
  '43.65 12.5',
  '21. 42',
  '21, 42',
  '21 .42',
  '43 39.5 10',
  'Toronto',
])('rejects "%s" as a latitude', text => {
  expect(parseCoordinate(text, 'latitude')).toBeNull();
});

it('returns null or a latitude in range for any text', async () => {
  await fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0189٩.,- °NS')}), text => {
      expect(
        Math.abs(parseCoordinate(text, 'latitude') ?? 0),
      ).toBeLessThanOrEqual(90);
    }),
    {seed: 1, numRuns: 500},
  );
});

it.each([
  '43.65, -79.38',
  '43.65,-79.38',
  '43,65, -79,38',
  '43.65° N, 79.38° W',
  '(43.65, -79.38)',
  '43.65 -79.38',
  '43.65N 79.38W',
  'N 43.65, W 79.38',
])('parses the pair "%s"', text => {
  expect(parseCoordinatePair(text)).toEqual({
    latitude: 43.65,
    longitude: -79.38,
  });
});

it('parses a pair in degrees, minutes and seconds with no comma', () => {
  expect(parseCoordinatePair(`43°39'11.5"N 79°22'59.5"W`)).toEqual({
    latitude: expect.closeTo(43.6532, 4),
    longitude: expect.closeTo(-79.3832, 4),
  });
});

it('does not read degrees and minutes as a pair', () => {
  expect(parseCoordinatePair('43 39.5')).toBeNull();
});

it('does not read a decimal comma as a pair', () => {
  expect(parseCoordinatePair('43,65')).toBeNull();
});
