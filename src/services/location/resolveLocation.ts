import {i18n} from '../../i18n/i18n';
import {isTimeZone} from '../../model/calendar/timeZone';
import {findCountryCode, findTimeZone} from '../../model/geo/region';
import {findNearestCity} from '../../model/location/city';
import type {NamedLocation} from '../../model/location/namedLocation';
import type {PositionFailure} from '../../model/location/position';
import type {Coordinates} from '../../model/schedule';
import type {Services} from '../Services';
import {loadCities} from './cityList';

export type DeviceLocationResult =
  {status: 'found'; location: NamedLocation} | {status: PositionFailure};

const WITHIN_CITY_KM = 35;
const NEAR_CITY_KM = 250;

/** Gives `coordinates` a name and a country from the bundled city list, with no network call. */
export async function resolveLocation(
  coordinates: Coordinates,
  timeZone: string = findTimeZone(coordinates),
): Promise<NamedLocation> {
  const position = {...coordinates, timeZone};
  const {location: city, distanceKm} = findNearestCity(
    await loadCities(),
    position,
  );
  const countryCode =
    city.timeZone === timeZone
      ? city.countryCode
      : (findCountryCode({
          ...coordinates,
          timeZone: findTimeZone(coordinates),
        }) ?? city.countryCode);

  if (distanceKm <= WITHIN_CITY_KM) {
    return {...city, ...position, countryCode};
  }
  if (distanceKm <= NEAR_CITY_KM) {
    return {
      ...position,
      countryCode,
      name: i18n.t('location.near', {lng: 'en', name: city.name}),
      arabicName: i18n.t('location.near', {
        lng: 'ar',
        name: city.arabicName ?? city.name,
      }),
    };
  }
  const name = `${coordinates.latitude.toFixed(2)}, ${coordinates.longitude.toFixed(2)}`;
  // The isolate keeps the two numbers and their signs in order inside Arabic text.
  return {...position, countryCode, name, arabicName: `\u2066${name}\u2069`};
}

export async function locateDevice({
  locationProvider,
  deviceLocale,
}: Services): Promise<DeviceLocationResult> {
  const result = await locationProvider.getPosition();
  if (result.status !== 'found') {
    return result;
  }
  // Android can report a bare offset such as "GMT+03:00", which has no clock-change rules.
  const {timeZone} = deviceLocale.getPreferences();
  const location = await resolveLocation(
    result.coordinates,
    isTimeZone(timeZone) ? timeZone : undefined,
  );
  return {status: 'found', location};
}
