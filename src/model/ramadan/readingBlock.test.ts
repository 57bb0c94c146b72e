import {
  findReusableYear,
  hasDuplicateStart,
  sumWeeklyMinutes,
} from './readingBlock';

const BLOCK = {
  id: 'morning',
  time: '06:30',
  durationMin: 20,
  days: [1, 2],
  hijriYear: 1448,
};

it.each([
  [[], null],
  [[1445, 1447], 1447],
  [[1447, 1449], null],
  [[1450], null],
])('with blocks in %j offers %p for reuse in 1449', (years, expected) => {
  const blocks = years.map(hijriYear => ({...BLOCK, hijriYear}));
  expect(findReusableYear(blocks, 1449)).toBe(expected);
});

it.each([
  [{id: null, days: [2, 3]}, true],
  [{id: null, days: [3]}, false],
  [{id: null, time: '06:35'}, false],
  [{id: null, hijriYear: 1449}, false],
  [{durationMin: 30}, false],
])(
  'judges a draft that differs by %j as duplicate: %p',
  (changes, expected) => {
    expect(hasDuplicateStart({...BLOCK, ...changes}, [BLOCK])).toBe(expected);
  },
);

it('sums the minutes of each block over its days', () => {
  expect(
    sumWeeklyMinutes([BLOCK, {...BLOCK, durationMin: 45, days: [5]}]),
  ).toBe(85);
});
