import {skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {NamedLocation} from '../../model/location/namedLocation';
import type {PositionFailure} from '../../model/location/position';
import {type MosqueList, selectCachedList} from '../../model/travel/mosques';
import {readMosqueLists} from '../../services/db/queries/travelCache';
import {searchMosques} from '../../services/travel/searchMosques';
import {useDeviceLocation} from '../location/useDeviceLocation';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useConnectivity} from './useConnectivity';

export type MosqueSearchResult =
  | {status: 'initializing' | 'idle' | 'locating' | 'searching'; list: null}
  | {status: 'found'; list: MosqueList}
  /** `list` comes from the cache. */
  | {status: 'unreachable'; list: MosqueList | null};

export interface MosqueSearch {
  result: MosqueSearchResult;
  /** Null until the user starts a search. */
  center: NamedLocation | null;
  /** Latest first. */
  cachedLists: MosqueList[];
  positionFailure: PositionFailure | null;
  searchNearDevice: () => void;
  searchNearLocation: (location: NamedLocation) => void;
  retrySearch: () => void;
}

interface SearchRequest {
  /** Makes a repeated search of one centre a new query. */
  id: number;
  center: NamedLocation | null;
  isAwaitingPosition: boolean;
}

function createNextRequest(
  {id}: SearchRequest,
  center: NamedLocation,
): SearchRequest {
  return {id: id + 1, center, isAwaitingPosition: false};
}

/** Sends nothing until one of its search functions is called. */
export function useMosqueSearch(): MosqueSearch {
  const services = useServices();
  const {isConnected, checkConnectivity} = useConnectivity();
  const cachedLists = useDatabaseQuery(['mosqueLists'], readMosqueLists);
  const [{id, center, isAwaitingPosition}, setRequest] =
    useState<SearchRequest>({id: 0, center: null, isAwaitingPosition: false});
  // A fix that arrives after the user has chosen another location is ignored.
  const device = useDeviceLocation(location =>
    setRequest(request =>
      request.isAwaitingPosition
        ? createNextRequest(request, location)
        : request,
    ),
  );
  const query = useQuery({
    queryKey: ['mosqueSearch', id, center],
    queryFn: center
      ? ({signal}) => searchMosques(services, center, signal)
      : skipToken,
    gcTime: 0,
  });

  function getResult(): MosqueSearchResult {
    if (cachedLists === undefined || isConnected === undefined) {
      return {status: 'initializing', list: null};
    }
    if (isAwaitingPosition && device.isLocating) {
      return {status: 'locating', list: null};
    }
    if (query.isSuccess) {
      return {status: 'found', list: query.data};
    }
    if (center ? query.isError : !isConnected) {
      return {
        status: 'unreachable',
        list: selectCachedList(cachedLists, center),
      };
    }
    return {status: center ? 'searching' : 'idle', list: null};
  }
  const result = getResult();

  function searchNearLocation(location: NamedLocation): void {
    setRequest(request => createNextRequest(request, location));
  }

  function searchNearDevice(): void {
    setRequest(request => ({...request, isAwaitingPosition: true}));
    device.requestLocation();
  }

  function retrySearch(): void {
    const location = center ?? result.list?.center;
    if (location) {
      searchNearLocation(location);
    } else {
      checkConnectivity();
    }
  }

  return {
    result,
    center,
    cachedLists: cachedLists ?? [],
    positionFailure: isAwaitingPosition ? device.failure : null,
    searchNearDevice,
    searchNearLocation,
    retrySearch,
  };
}
