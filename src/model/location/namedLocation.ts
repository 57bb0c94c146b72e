import type {GeoLocation} from '../schedule';

export interface LocationNames {
  name: string;
  arabicName: string | null;
}

export interface NamedLocation extends GeoLocation, LocationNames {}

/** One search result. An airport's `location` carries the name of its city. */
export interface LocationMatch {
  location: NamedLocation;
  /** Empty when unknown. */
  region: string;
  airport: {code: string; name: string} | null;
}
