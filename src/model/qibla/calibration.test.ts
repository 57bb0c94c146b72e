import {updateCalibration} from './calibration';

/** Each reading is [timestampMs, magneticHeadingDegrees, isAccuracyLow]. */
function listIsNeeded(...readings) {
  let calibration;
  return readings.map(
    ([timestampMs, magneticHeadingDegrees, isAccuracyLow = false]) => {
      calibration = updateCalibration(calibration, {
        timestampMs,
        magneticHeadingDegrees,
        isAccuracyLow,
      });
      return calibration.isNeeded;
    },
  );
}

it('is needed at once when accuracy is low', () => {
  expect(listIsNeeded([0, 10, true])).toEqual([true]);
});

it.each([
  [10, 36, 50, true],
  [10, 35, 50, false],
  [36, 10, 1000, true],
  [10, 36, 1001, false],
  [359, 1, 50, false],
  [350, 20, 50, true],
])(
  'evaluates a change from %d° to %d° in %d ms as %s',
  (start, end, elapsedMs, expected) => {
    expect(listIsNeeded([0, start], [elapsedMs, end])).toEqual([
      false,
      expected,
    ]);
  },
);

it.each([
  ['a 30° deflection that returns', true, 100, [10, 25, 40, 25, 10]],
  ['the same across north, anticlockwise', true, 100, [10, 355, 340, 355, 10]],
  ['a 25° deflection that returns', false, 100, [10, 25, 35, 25, 10]],
  ['a deflection that takes 1.2 s', false, 300, [10, 25, 40, 25, 10]],
  ['a turn that overshoots by 15°', false, 100, [0, 20, 40, 60, 75, 60]],
])('evaluates %s as %s', (_name, expected, intervalMs, headings) => {
  const readings = headings.map((heading, index) => [
    index * intervalMs,
    heading,
  ]);

  expect(listIsNeeded(...readings).includes(true)).toBe(expected);
});

it('is not needed during a smooth turn of 180° in one second', () => {
  const readings = Array.from({length: 21}, (_, index) => [
    index * 50,
    index * 9,
  ]);

  expect(listIsNeeded(...readings)).not.toContain(true);
});

it('stays needed until three seconds after the last unreliable reading', () => {
  expect(
    listIsNeeded(
      [0, 10, true],
      [500, 10],
      [1000, 10, true],
      [3999, 10],
      [4000, 10],
    ),
  ).toEqual([true, true, true, true, false]);
});
