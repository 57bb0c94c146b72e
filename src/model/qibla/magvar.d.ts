declare module 'magvar' {
  /** Decimal years. The end is exclusive. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** Returns the declination in degrees, positive east. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    instant: Date,
  ): number;
}
