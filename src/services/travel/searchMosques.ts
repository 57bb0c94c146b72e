import type {NamedLocation} from '../../model/location/namedLocation';
import {
  findNearestMosques,
  type MosqueList,
  roundCoordinates,
} from '../../model/travel/mosques';
import {saveMosqueList} from '../db/queries/travelCache';
import type {Services} from '../Services';

/**
 * Sends only the rounded `center`, and caches a non-empty result. Rejects when the phone
 * is offline or the request fails.
 */
export async function searchMosques(
  {api, clock, connectivity, database}: Services,
  center: NamedLocation,
  signal?: AbortSignal,
): Promise<MosqueList> {
  if (!(await connectivity.isConnected())) {
    throw new Error('searchMosques requires a network connection');
  }
  const {latitude, longitude} = roundCoordinates(center);
  const rows = await api.listMosques({lat: latitude, lon: longitude}, signal);
  const mosques = rows.map(row => ({
    name: row.name.trim(),
    arabicName: row.nameAr.trim(),
    latitude: row.lat,
    longitude: row.lon,
    distanceKm: row.straightKm,
    driveMinutes: row.driveMin,
  }));
  const list = {
    center,
    mosques: findNearestMosques(center, mosques),
    fetchedAt: clock.getNow().toISOString(),
  };
  if (mosques.length > 0) {
    // A failed cache write, as on a full disk, must not hide the result.
    await database
      .write(connection => saveMosqueList(connection, list))
      .catch(() => {});
  }
  return list;
}
