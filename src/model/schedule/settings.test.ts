import {parseCustomAngle} from '.';

it.each([
  ['18', 18],
  [' 17,5° ', 17.5],
  ['١٥', 15],
  ['١٩٫٥', 19.5],
])('parses the angle "%s" as %d', (text, expected) => {
  expect(parseCustomAngle(text)).toBe(expected);
});

it.each(['', '0', '-18', '8.9', '90', 'abc'])(
  'rejects the angle "%s"',
  text => {
    expect(parseCustomAngle(text)).toBeNull();
  },
);
