import type {GeoLocation} from '../../src/model/schedule';

function createLocation(
  latitude: number,
  longitude: number,
  timeZone: string,
): GeoLocation {
  return {latitude, longitude, timeZone};
}

export const BERLIN = createLocation(52.52, 13.405, 'Europe/Berlin');
export const CAIRO = createLocation(30.0444, 31.2357, 'Africa/Cairo');
export const CHATHAM = createLocation(-43.815, -176.7089, 'Pacific/Chatham');
export const CHICAGO = createLocation(41.7924, -87.5999, 'America/Chicago');
export const DUBAI = createLocation(25.2048, 55.2708, 'Asia/Dubai');
export const EDMONTON = createLocation(53.5461, -113.4938, 'America/Edmonton');
export const ISTANBUL = createLocation(41.0082, 28.9784, 'Europe/Istanbul');
export const LONDON = createLocation(51.5072, -0.1275, 'Europe/London');
export const MAKKAH = createLocation(21.4225, 39.8262, 'Asia/Riyadh');
export const PARIS = createLocation(48.8567, 2.3522, 'Europe/Paris');
export const REYKJAVIK = createLocation(
  64.1466,
  -21.9426,
  'Atlantic/Reykjavik',
);
export const TEHRAN = createLocation(35.6892, 51.389, 'Asia/Tehran');
export const TORONTO = createLocation(43.6532, -79.3832, 'America/Toronto');
export const TROMSO = createLocation(69.6492, 18.9553, 'Europe/Oslo');
export const UMEA = createLocation(63.8258, 20.263, 'Europe/Stockholm');
export const USHUAIA = createLocation(
  -54.8019,
  -68.303,
  'America/Argentina/Ushuaia',
);

export const DXB = createLocation(25.2532, 55.3657, 'Asia/Dubai');
export const JFK = createLocation(40.6413, -73.7781, 'America/New_York');
export const LAX = createLocation(33.9416, -118.4085, 'America/Los_Angeles');
export const LHR = createLocation(51.47, -0.4543, 'Europe/London');
export const SYD = createLocation(-33.9399, 151.1753, 'Australia/Sydney');
