import {calculateDistanceKm} from '../geo/greatCircle';
import type {Coordinates, GeoLocation} from '../schedule';
import type {NamedLocation} from './namedLocation';

export interface City {
  location: Required<NamedLocation>;
  population: number;
  alternateNames: readonly string[];
}

const URBAN_PEOPLE_PER_SQUARE_KM = 6000;
/** Added to the distance of a city in another zone, which is usually across a border. */
const OTHER_ZONE_PENALTY_KM = 150;
const SAME_POINT_DEGREES = 0.001;
const SAME_NAME_KM = 80;

/** Measures to the estimated edge of each city, so that a metropolis keeps its outer districts. */
export function findNearestCity(
  cities: readonly City[],
  position: GeoLocation,
): {location: City['location']; distanceKm: number} {
  return cities
    .map(({location, population}) => {
      const distanceKm = calculateDistanceKm(position, location);
      const radiusKm = Math.sqrt(
        population / URBAN_PEOPLE_PER_SQUARE_KM / Math.PI,
      );
      const penaltyKm =
        location.timeZone === position.timeZone ? 0 : OTHER_ZONE_PENALTY_KM;
      return {location, distanceKm, score: distanceKm - radiusKm + penaltyKm};
    })
    .reduce((best, candidate) =>
      candidate.score < best.score ? candidate : best,
    );
}

/** The city whose centre is `coordinates`, or a nearby one called `name`. */
export function findCityAt(
  cities: readonly City[],
  coordinates: Coordinates,
  name: string,
): City | undefined {
  return cities.find(({location}) =>
    location.name === name
      ? calculateDistanceKm(coordinates, location) < SAME_NAME_KM
      : Math.abs(location.latitude - coordinates.latitude) <
          SAME_POINT_DEGREES &&
        Math.abs(location.longitude - coordinates.longitude) <
          SAME_POINT_DEGREES,
  );
}
