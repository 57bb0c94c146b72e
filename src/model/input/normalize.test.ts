import {parseDecimal} from './normalize';

it.each([
  ['١٥', 15],
  ['۱۵', 15],
  ['١٨٫٥', 18.5],
  [' 18,5 ', 18.5],
  ['−79.38', -79.38],
  ['- 5', -5],
  ['\u200f12', 12],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', 'abc', '1e3', '1.2.3', '1 5', 'Infinity'])(
  'rejects "%s"',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
