import type {GeoLocation} from '../geo/coordinates';
import {METHOD_PARAMETERS, type Method} from './methods';
import {getOffsetMinutes} from './offsets';

const MOROCCO = {timeZone: 'Africa/Casablanca'};
const JAVA = {timeZone: 'Asia/Jakarta'};
const MIDELT = {...MOROCCO, latitude: 32.68, longitude: -4.74};
const BANDUNG = {...JAVA, latitude: -6.92, longitude: 107.61};

function getElevationShifts(method: Method, location: GeoLocation) {
  const {sunrise, maghrib} = getOffsetMinutes({
    location,
    method,
    madhab: 'Shafi',
  });
  const {offsetMinutes} = METHOD_PARAMETERS[method];
  return {
    sunriseAdvance: offsetMinutes.sunrise - sunrise,
    maghribDelay: maghrib - offsetMinutes.maghrib,
  };
}

it.each([
  ['Morocco', 'Marrakech', 2.1, {...MOROCCO, latitude: 31.63, longitude: -8}],
  ['Morocco', 'Midelt', 3.8, MIDELT],
  ['Morocco', 'the Atlantic', 0, {...MOROCCO, latitude: 33, longitude: -15}],
  ['Indonesia', 'Bandung', 4, BANDUNG],
  ['Indonesia', 'Malang', 0, {...JAVA, latitude: -7.98, longitude: 112.63}],
  ['MWL', 'Midelt', 0, MIDELT],
] as const)(
  'the %s method lengthens the day in %s by %d minutes at each end',
  (method, _name, expectedMinutes, location) => {
    expect(getElevationShifts(method, location)).toEqual({
      sunriseAdvance: expect.closeTo(expectedMinutes, 1),
      maghribDelay: expect.closeTo(expectedMinutes, 1),
    });
  },
);
