import * as fc from 'fast-check';
import {updateGuidance} from './guidance';

function listGuidance(field, headings) {
  let guidance = null;
  return headings.map((magneticHeadingDegrees, index) => {
    guidance = updateGuidance(
      guidance,
      {magneticHeadingDegrees, isAccuracyLow: false, timestampMs: index * 50},
      {bearingDegrees: 55, declinationDegrees: 0},
    );
    return guidance[field];
  });
}

it('turns by the shorter direction', () => {
  expect(listGuidance('turnDegrees', [20, 100, 350, 230])).toEqual([
    35, -45, 65, -175,
  ]);
});

it('continues from 359° to 361° across north', () => {
  expect(listGuidance('unwrappedHeadingDegrees', [359, 1, 358])).toEqual([
    359, 361, 358,
  ]);
});

it('aligns within 3° and stays aligned up to 5°', () => {
  expect(listGuidance('isAligned', [51, 52, 50, 49, 51])).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

it('keeps the displayed heading during noise around a half degree', () => {
  expect(listGuidance('headingDegrees', [20.4, 20.6, 20.4, 21])).toEqual([
    20, 20, 20, 21,
  ]);
});

it('reaches every heading by a rotation of at most 180°', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(359), {minLength: 2}), headings => {
      const angles = listGuidance('unwrappedHeadingDegrees', headings);
      const steps = angles
        .slice(1)
        .map((angle, index) => Math.abs(angle - angles[index]));

      expect(angles.map(angle => (angle + 360_000) % 360)).toEqual(headings);
      expect(Math.max(...steps)).toBeLessThanOrEqual(180);
    }),
    {seed: 1},
  );
});
