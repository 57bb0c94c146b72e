import {useQuery} from '@tanstack/react-query';
import countryNames from '../../assets/data/countries.json';
import {
  createTimeZoneOptions,
  type TimeZoneOption,
} from '../../model/settings/timeZoneSearch';
import {loadCities} from '../../services/location/cityList';

/** Undefined until the bundled city list is parsed. */
export function useTimeZoneOptions(): TimeZoneOption[] | undefined {
  return useQuery({
    queryKey: ['timeZoneOptions'],
    queryFn: async () =>
      createTimeZoneOptions(await loadCities(), countryNames),
    throwOnError: true,
  }).data;
}
