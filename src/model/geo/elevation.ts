import townRows from '../../assets/data/elevations.json';
import type {Coordinates} from './coordinates';
import {calculateDistanceKm} from './greatCircle';

type TownRow = [latitude: number, longitude: number, elevationMetres: number];

const MAX_TOWN_DISTANCE_KM = 100;
const KM_PER_LATITUDE_DEGREE = 111;

/** The elevation of the nearest town in Morocco or Indonesia, or 0 when none is within 100 km. */
export function estimateElevationMetres(position: Coordinates): number {
  let nearest = {distanceKm: MAX_TOWN_DISTANCE_KM, elevationMetres: 0};
  for (const [latitude, longitude, elevationMetres] of townRows as TownRow[]) {
    const minDistanceKm =
      Math.abs(latitude - position.latitude) * KM_PER_LATITUDE_DEGREE;
    if (minDistanceKm < nearest.distanceKm) {
      const distanceKm = calculateDistanceKm(position, {latitude, longitude});
      if (distanceKm < nearest.distanceKm) {
        nearest = {distanceKm, elevationMetres};
      }
    }
  }
  return nearest.elevationMetres;
}
