import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {
  type LocationSearchResult,
  searchLocations,
} from '../../services/location/searchLocations';
import {useDebouncedValue} from '../useDebouncedValue';

const DEBOUNCE_MS = 250;
const EMPTY_RESULT: LocationSearchResult = {matches: [], problem: null};

/** Searches as the user types. The previous result stays until the next one arrives. */
export function useLocationSearch(
  text: string,
): LocationSearchResult & {isSearching: boolean} {
  const services = useServices();
  const typedQuery = text.trim();
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const {data = EMPTY_RESULT, isFetching} = useQuery({
    queryKey: ['locationSearch', query],
    queryFn: ({signal}) =>
      query === '' ? EMPTY_RESULT : searchLocations(services, query, signal),
    placeholderData: keepPreviousData,
    staleTime: ({state}) =>
      state.data?.problem === 'unreachable' ? 0 : Infinity,
  });
  if (typedQuery === '') {
    return {...EMPTY_RESULT, isSearching: false};
  }
  return {...data, isSearching: isFetching || query !== typedQuery};
}
