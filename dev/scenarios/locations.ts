import type {NamedLocation} from '../../src/model/location/namedLocation';

export const TORONTO: NamedLocation = {
  name: 'Toronto',
  arabicName: 'تورونتو',
  countryCode: 'CA',
  latitude: 43.6532,
  longitude: -79.3832,
  timeZone: 'America/Toronto',
};

export const LONDON: NamedLocation = {
  name: 'London',
  arabicName: 'لندن',
  countryCode: 'GB',
  latitude: 51.5074,
  longitude: -0.1278,
  timeZone: 'Europe/London',
};

export const RIYADH: NamedLocation = {
  name: 'Riyadh',
  arabicName: 'الرياض',
  countryCode: 'SA',
  latitude: 24.7136,
  longitude: 46.6753,
  timeZone: 'Asia/Riyadh',
};

export const DUBAI: NamedLocation = {
  name: 'Dubai',
  arabicName: 'دبي',
  countryCode: 'AE',
  latitude: 25.2048,
  longitude: 55.2708,
  timeZone: 'Asia/Dubai',
};

export const TROMSO: NamedLocation = {
  name: 'Tromsø',
  arabicName: 'ترومسو',
  countryCode: 'NO',
  latitude: 69.6492,
  longitude: 18.9553,
  timeZone: 'Europe/Oslo',
};
