import axios, {isAxiosError} from 'axios';
import type {ApiClient} from './ApiClient';
import {
  apiErrorSchema,
  entitlementResultSchema,
  geocodeResultSchema,
  mosqueListSchema,
} from './schemas';

const REQUEST_TIMEOUT_MS = 8000;

/** A proxy's or captive portal's 404 lacks the API's error body, and is a failure. */
function isNoMatchError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response?.status === 404 &&
    apiErrorSchema.safeParse(error.response.data).success
  );
}

export function createHttpApiClient(baseURL: string): ApiClient {
  const http = axios.create({baseURL, timeout: REQUEST_TIMEOUT_MS});
  return {
    async searchPlaces(query, signal) {
      try {
        const response = await http.get('/geocode', {
          params: {q: query},
          signal,
        });
        const {alternatives, ...bestMatch} = geocodeResultSchema.parse(
          response.data,
        );
        return [bestMatch, ...alternatives];
      } catch (error) {
        if (isNoMatchError(error)) {
          return [];
        }
        throw error;
      }
    },
    async listMosques({lat, lon}, signal) {
      const response = await http.get('/mosques', {params: {lat, lon}, signal});
      return mosqueListSchema.parse(response.data);
    },
    async checkEntitlement(request) {
      const response = await http.post('/entitlement/check', request);
      return entitlementResultSchema.parse(response.data);
    },
  };
}
