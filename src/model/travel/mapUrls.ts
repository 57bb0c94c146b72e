import type {Coordinates} from '../geo/coordinates';

interface MapUrlBuilder {
  buildDirectionsUrl(destination: Coordinates): string;
  buildPinUrl(position: Coordinates, label: string): string;
  /** Without `center`, the maps app searches near the phone. */
  buildSearchUrl(query: string, center: Coordinates | null): string;
}

const APPLE_MAPS_URL = 'https://maps.apple.com/';
const SEARCH_ZOOM = 12;

/** Six decimals keep a value near zero out of exponent notation. */
function formatPoint({latitude, longitude}: Coordinates): string {
  return [latitude, longitude].map(value => Number(value.toFixed(6))).join(',');
}

/** Also escapes parentheses, which delimit the label of a `geo:` URI. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Follows Apple's "Map Links", and Google's "Maps URLs" and "Maps Intents for Android". */
export const MAP_URL_BUILDERS: Record<'ios' | 'android', MapUrlBuilder> = {
  ios: {
    buildDirectionsUrl: destination =>
      `${APPLE_MAPS_URL}?daddr=${formatPoint(destination)}&dirflg=d`,
    buildPinUrl: (position, label) =>
      `${APPLE_MAPS_URL}?ll=${formatPoint(position)}&q=${encodeText(label)}`,
    buildSearchUrl: (query, center) =>
      `${APPLE_MAPS_URL}?q=${encodeText(query)}` +
      (center ? `&sll=${formatPoint(center)}&z=${SEARCH_ZOOM}` : ''),
  },
  android: {
    buildDirectionsUrl: destination =>
      `https://www.google.com/maps/dir/?api=1&destination=${formatPoint(destination)}&travelmode=driving`,
    buildPinUrl: (position, label) =>
      `geo:0,0?q=${formatPoint(position)}(${encodeText(label)})`,
    buildSearchUrl: (query, center) =>
      `geo:${center ? formatPoint(center) : '0,0'}?q=${encodeText(query)}`,
  },
};
