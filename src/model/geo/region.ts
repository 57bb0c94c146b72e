import lookUpTimeZone from '@photostructure/tz-lookup';
import {listTimeZoneCountries} from '../calendar/timeZone';
import type {Coordinates, GeoLocation} from './coordinates';

/** For each zone that tzdata shares between countries, the country of the zone's city. */
const SHARED_ZONE_COUNTRIES: Record<string, string> = {
  'Africa/Abidjan': 'CI',
  'Africa/Johannesburg': 'ZA',
  'Africa/Lagos': 'NG',
  'Africa/Maputo': 'MZ',
  'Africa/Nairobi': 'KE',
  'America/Panama': 'PA',
  'America/Phoenix': 'US',
  'America/Puerto_Rico': 'PR',
  'America/Toronto': 'CA',
  'Asia/Bangkok': 'TH',
  'Asia/Dubai': 'AE',
  'Asia/Kuching': 'MY',
  'Asia/Qatar': 'QA',
  'Asia/Riyadh': 'SA',
  'Asia/Singapore': 'SG',
  'Asia/Tokyo': 'JP',
  'Asia/Yangon': 'MM',
  'Europe/Belgrade': 'RS',
  'Europe/Berlin': 'DE',
  'Europe/Brussels': 'BE',
  'Europe/Helsinki': 'FI',
  'Europe/London': 'GB',
  'Europe/Paris': 'FR',
  'Europe/Prague': 'CZ',
  'Europe/Rome': 'IT',
  'Europe/Simferopol': 'UA',
  'Europe/Zurich': 'CH',
  'Indian/Maldives': 'MV',
  'Pacific/Auckland': 'NZ',
  'Pacific/Guadalcanal': 'SB',
  'Pacific/Guam': 'GU',
  'Pacific/Pago_Pago': 'AS',
  'Pacific/Port_Moresby': 'PG',
  'Pacific/Tarawa': 'KI',
};

/** Approximate near borders. At sea it returns a nautical zone such as `Etc/GMT+3`. */
export function findTimeZone({latitude, longitude}: Coordinates): string {
  return lookUpTimeZone(latitude, longitude);
}

function findTimeZoneCountry(timeZone: string): string | undefined {
  return SHARED_ZONE_COUNTRIES[timeZone] ?? listTimeZoneCountries(timeZone)[0];
}

/**
 * `countryCode` if present, else the country of the zone. Legacy aliases such as
 * `Asia/Calcutta` have no country, so the coordinates decide. Undefined at sea.
 */
export function findCountryCode(location: GeoLocation): string | undefined {
  return (
    location.countryCode?.toUpperCase() ||
    findTimeZoneCountry(location.timeZone) ||
    findTimeZoneCountry(findTimeZone(location))
  );
}
