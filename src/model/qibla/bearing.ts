import type {Coordinates} from '../geo/coordinates';
import {calculateBearing, calculateDistanceKm} from '../geo/greatCircle';

const KAABA: Coordinates = {latitude: 21.4225, longitude: 39.8262};

/** Degrees clockwise from true north, in [0, 360). */
export function calculateQiblaBearing(position: Coordinates): number {
  return calculateBearing(position, KAABA);
}

export function calculateKaabaDistanceKm(position: Coordinates): number {
  return calculateDistanceKm(position, KAABA);
}
