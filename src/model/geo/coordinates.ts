/** Decimal degrees, positive north and east. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface GeoLocation extends Coordinates {
  /** IANA zone name. */
  timeZone: string;
  /** ISO 3166-1 alpha-2. */
  countryCode?: string;
}

export function assertCoordinates({latitude, longitude}: Coordinates): void {
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError(
      `latitude must be within ±90 and longitude within ±180, got ${latitude}, ${longitude}`,
    );
  }
}
