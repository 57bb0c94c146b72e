import {getAngleDifference} from './angle';

it.each([
  [359, 1, 2],
  [1, 359, -2],
  [0, 180, -180],
  [-720, 45, 45],
])('rotates from %d to %d by %d degrees', (start, end, expected) => {
  expect(getAngleDifference(start, end)).toBe(expected);
});
