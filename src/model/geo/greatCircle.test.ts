import * as fc from 'fast-check';
import {JFK, LHR} from '../../../test/schedule/locations';
import {
  calculateBearing,
  calculateDistanceKm,
  interpolateGreatCircle,
} from './greatCircle';

it('measures 5,540 km from Heathrow to JFK', () => {
  expect(calculateDistanceKm(LHR, JFK)).toBeCloseTo(5540, -1);
});

it.each([
  [10, 179, 0],
  [0, -179, 90],
  [-10, 179, 180],
  [0, 170, 270],
])(
  'gives the bearing from 0, 179 to %d, %d as %d',
  (latitude, longitude, expected) => {
    expect(
      calculateBearing({latitude: 0, longitude: 179}, {latitude, longitude}),
    ).toBeCloseTo(expected);
  },
);

it('interpolates across the antimeridian', () => {
  const point = interpolateGreatCircle(
    {latitude: 0, longitude: 170},
    {latitude: 0, longitude: -170},
    0.75,
  );
  expect(point.longitude).toBeCloseTo(-175);
});

it('divides the distance in proportion, for identical and antipodal points too', async () => {
  const point = fc.record({
    latitude: fc.integer({min: -90, max: 90}),
    longitude: fc.integer({min: -180, max: 180}),
  });
  await fc.assert(
    fc.property(point, point, (start, end) => {
      const quarter = interpolateGreatCircle(start, end, 0.25);
      const distanceKm = calculateDistanceKm(start, end);
      expect(calculateDistanceKm(start, quarter)).toBeCloseTo(
        distanceKm * 0.25,
      );
      expect(calculateDistanceKm(quarter, end)).toBeCloseTo(distanceKm * 0.75);
    }),
    {
      seed: 1,
      examples: [
        [LHR, LHR],
        [
          {latitude: 40, longitude: -4},
          {latitude: -40, longitude: 176},
        ],
      ],
    },
  );
});
