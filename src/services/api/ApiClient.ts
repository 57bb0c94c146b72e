import type {components} from './generated';

export type ApiSchemas = components['schemas'];
export type Place = ApiSchemas['Place'];
export type Mosque = ApiSchemas['Mosque'];
type EntitlementResult = ApiSchemas['EntitlementResult'];

/** Each call rejects on a timeout, a network failure, an error status or a malformed reply. */
export interface ApiClient {
  /** Best match first. Empty when nothing matches. */
  searchPlaces(query: string, signal?: AbortSignal): Promise<Place[]>;
  listMosques(
    position: {lat: number; lon: number},
    signal?: AbortSignal,
  ): Promise<Mosque[]>;
  checkEntitlement(
    request: ApiSchemas['EntitlementRequest'],
  ): Promise<EntitlementResult>;
}
