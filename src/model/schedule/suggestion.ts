import type {GeoLocation} from '../geo/coordinates';
import {findCountryCode} from '../geo/region';
import {hasPersistentTwilight} from './highLatitude';
import {METHOD_PARAMETERS, METHODS, type Method} from './methods';
import type {CalculationSettings} from './settings';

/** Other countries use MWL. docs/calculation.md gives the sources. */
const METHOD_COUNTRIES: Partial<Record<Method, readonly string[]>> = {
  Algeria: ['DZ'],
  Brunei: ['BN'],
  DiyanetEurope: [
    'AT',
    'BE',
    'CH',
    'DE',
    'DK',
    'FI',
    'LI',
    'LU',
    'NL',
    'NO',
    'SE',
  ],
  Egypt: ['EG', 'LB', 'LY', 'SD', 'SS', 'SY'],
  France: ['FR', 'MC'],
  Indonesia: ['ID'],
  ISNA: ['CA', 'US'],
  Jordan: ['JO', 'PS'],
  Karachi: ['AF', 'BD', 'IN', 'MM', 'NP', 'PK'],
  Kuwait: ['KW'],
  London: ['GB'],
  Makkah: ['BH', 'SA', 'YE'],
  Malaysia: ['MY'],
  Morocco: ['EH', 'MA'],
  Oman: ['OM'],
  Qatar: ['QA'],
  Russia: ['RU'],
  Singapore: ['SG'],
  SriLanka: ['LK'],
  Tehran: ['IR'],
  Tunisia: ['TN'],
  Turkey: ['AL', 'BG', 'CY', 'MK', 'TR', 'XK'],
  UAE: ['AE'],
};

/** Countries whose timetables print the later Asr. Turkey and the Balkans are Hanafi but do not. */
const HANAFI_ASR_COUNTRIES = [
  'AF',
  'BD',
  'IN',
  'KG',
  'KZ',
  'MM',
  'NP',
  'PK',
  'TJ',
  'TM',
  'UZ',
];

export function suggestCalculationSettings(
  location: GeoLocation,
): CalculationSettings {
  const countryCode = findCountryCode(location) ?? '';
  const method =
    METHODS.find(id => METHOD_COUNTRIES[id]?.includes(countryCode)) ?? 'MWL';
  const madhab = HANAFI_ASR_COUNTRIES.includes(countryCode)
    ? 'Hanafi'
    : 'Shafi';
  const settings: CalculationSettings = {location, method, madhab};

  // The default one-seventh rule moves Fajr by hours on the night that twilight stops ending.
  const isDiscontinuous =
    METHOD_PARAMETERS[method].highLatitudeRule === undefined &&
    hasPersistentTwilight(settings);
  return isDiscontinuous ? {...settings, method: 'Moonsighting'} : settings;
}
