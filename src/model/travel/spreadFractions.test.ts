import * as fc from 'fast-check';
import {spreadFractions} from './spreadFractions';

it('does not move fractions that are already apart', () => {
  expect(spreadFractions([0.25, 0.5, 0.8], 0.1)).toEqual([0.25, 0.5, 0.8]);
});

it('keeps the gap between neighbours and from both ends', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({min: 0, max: 100}), {maxLength: 9}),
      async percentages => {
        const fractions = percentages
          .map(percentage => percentage / 100)
          .sort((first, second) => first - second);
        const points = [0, ...spreadFractions(fractions, 0.1), 1];

        return points
          .slice(1)
          .every((point, index) => point - points[index] > 0.0999);
      },
    ),
    {seed: 1},
  );
});

it('narrows the gap when the fractions do not fit', () => {
  expect(spreadFractions([1, 1, 1], 0.4)).toEqual([0.25, 0.5, 0.75]);
});
