import type {GeoLocation} from '../geo/coordinates';
import {findCountryCode} from '../geo/region';
import {hasTwilightDiscontinuity} from './highLatitude';
import {METHODS, type Method} from './methods';
import type {CalculationSettings} from './settings';

/** Other countries use MWL. docs/calculation.md gives the sources. */
const METHOD_COUNTRIES: Partial<Record<Method, readonly string[]>> = {
  Algeria: ['DZ'],
  Bosnia: ['BA'],
  Brunei: ['BN'],
  DiyanetEurope: ['AT', 'BE', 'CH', 'DE', 'DK', 'LI', 'LU', 'NL', 'SE'],
  Egypt: ['EG', 'LB', 'SD', 'SS'],
  France: ['FR', 'MC'],
  Indonesia: ['ID'],
  Iraq: ['IQ'],
  ISNA: ['CA', 'US'],
  Jordan: ['IL', 'JO', 'PS'],
  Karachi: ['AF', 'BD', 'BH', 'IN', 'MM', 'NP', 'PK'],
  Kazakhstan: ['KZ'],
  Kuwait: ['KW'],
  Kyrgyzstan: ['KG'],
  Libya: ['LY'],
  London: ['GB'],
  Makkah: ['SA', 'YE'],
  Malaysia: ['MY'],
  Morocco: ['EH', 'MA'],
  Oman: ['OM'],
  Portugal: ['PT'],
  Qatar: ['QA'],
  Russia: ['RU'],
  Singapore: ['SG'],
  SriLanka: ['LK', 'MV'],
  Syria: ['SY'],
  Tehran: ['IR'],
  Tunisia: ['TN'],
  Turkey: ['AL', 'BG', 'CY', 'MK', 'TR', 'XK'],
  UAE: ['AE'],
  Uzbekistan: ['UZ'],
};

/** Countries whose timetables print the later Asr. Turkey and the Balkans are Hanafi but do not. */
const HANAFI_ASR_COUNTRIES = [
  'AF',
  'BD',
  'CN',
  'IN',
  'KG',
  'KZ',
  'MM',
  'NP',
  'PK',
  'RU',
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
  return hasTwilightDiscontinuity(settings)
    ? {...settings, method: 'Moonsighting'}
    : settings;
}
