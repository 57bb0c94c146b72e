import {calculateDeclination} from './declination';

const TORONTO = {latitude: 43.6532, longitude: -79.3832};
const CAPE_TOWN = {latitude: -33.9249, longitude: 18.4241};

it.each([
  ['Toronto', -10, TORONTO],
  ['Cape Town', -27, CAPE_TOWN],
])('gives %s a declination of %d degrees', (_name, expected, position) => {
  expect(calculateDeclination(position, new Date('2027-01-08'))).toBeCloseTo(
    expected,
    0,
  );
});

it.each(['1970-01-01', '2030-01-01', '2045-06-01'])(
  'stays usable, without a warning, outside the validity period on %s',
  date => {
    const warningSpy = jest.spyOn(console, 'warn');

    expect(calculateDeclination(TORONTO, new Date(date))).toBeCloseTo(-10, 0);
    expect(warningSpy).not.toHaveBeenCalled();
  },
);
