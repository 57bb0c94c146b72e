import {hasArabicLetter} from '../input/searchText';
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

/** Clears each region that has no Arabic name, unless it separates namesakes in one country. */
export function omitLatinRegions(
  matches: readonly LocationMatch[],
): LocationMatch[] {
  return matches.map(match => {
    const {location, region} = match;
    const hasNamesake = matches.some(
      other =>
        other.region !== region &&
        other.location.countryCode === location.countryCode &&
        (other.location.arabicName ?? other.location.name) ===
          (location.arabicName ?? location.name),
    );
    return hasNamesake || hasArabicLetter(region)
      ? match
      : {...match, region: ''};
  });
}
