import type {City} from '../../model/location/city';

type CityRow = [
  name: string,
  arabicName: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  timeZone: string,
  population: number,
  alternateNames?: string[],
];

let cityList: Promise<City[]> | undefined;

async function importCities(): Promise<City[]> {
  const {default: rows} = await import('../../assets/data/cities.json');
  return (rows as CityRow[]).map(
    ([
      name,
      arabicName,
      countryCode,
      latitude,
      longitude,
      timeZone,
      population,
      alternateNames = [],
    ]) => ({
      location: {
        name,
        arabicName: arabicName || null,
        countryCode,
        latitude,
        longitude,
        timeZone,
      },
      population,
      alternateNames,
    }),
  );
}

/** The bundled cities over 100,000 people, largest first. Parsed on first use. */
export function loadCities(): Promise<City[]> {
  cityList ??= importCities();
  return cityList;
}
