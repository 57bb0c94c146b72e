import {TORONTO} from '../../../dev/scenarios/locations';
import countryNames from '../../assets/data/countries.json';
import {loadCities} from '../../services/location/cityList';
import {
  createTimeZoneOptions,
  searchTimeZones,
  sortTimeZones,
} from './timeZoneSearch';

const NOW = new Date('2027-05-12T12:00:00Z');
let options;

beforeAll(async () => {
  options = createTimeZoneOptions(await loadCities(), countryNames);
});

it.each([
  ['new york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  [' SÃO PAULO ', 'America/Sao_Paulo'],
  ['london', 'Europe/London'],
  ['mumbai', 'Asia/Kolkata'],
  ['pakistan', 'Asia/Karachi'],
  ['القاهره', 'Africa/Cairo'],
  ['UTC+5:45', 'Asia/Kathmandu'],
  ['+٥:٤٥', 'Asia/Kathmandu'],
  ['gmt −2:30', 'America/St_Johns'],
])('ranks first for %j the zone %s', (text, timeZone) => {
  expect(searchTimeZones(options, text, NOW)[0].timeZone).toBe(timeZone);
});

it('returns every zone for a blank query', () => {
  expect(searchTimeZones(options, ' ', NOW)).toEqual(options);
});

it("sorts the location's zone, the phone's and the country's first", () => {
  expect(
    sortTimeZones(options, TORONTO, 'Asia/Dubai').slice(0, 3),
  ).toMatchObject([
    {timeZone: 'America/Toronto'},
    {timeZone: 'Asia/Dubai'},
    {countryCode: 'CA'},
  ]);
});
