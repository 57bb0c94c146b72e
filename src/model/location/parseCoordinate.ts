import {normalizeNumericText, parseDecimal} from '../input/normalize';
import type {Coordinates} from '../schedule';

const AXES = {
  latitude: {
    limit: 90,
    positive: /north|n|شمال\S*/i,
    negative: /south|s|جنوب\S*/i,
  },
  longitude: {
    limit: 180,
    positive: /east|e|شرق\S*/i,
    negative: /west|w|غرب\S*/i,
  },
};

const UNIT_SEPARATOR = /[\s°º'"′″’”]+/;
/** Only the last part has a fraction, so "21. 42" is not read as 21°42′. */
const SEXAGESIMAL_PATTERN = /^(\d+ ){1,2}\d+([.,]\d+)?$/;
/** The space after a latitude that ends in its hemisphere or in a fraction. */
const PAIR_SPACE_PATTERN = /(\d\W*[ns]|\.\d+°?)\s+(?=[+-]?\d)/i;

/** Parses unsigned degrees, with optional minutes and seconds. */
function parseMagnitude(text: string): number | null {
  const parts = text.split(UNIT_SEPARATOR).filter(Boolean);
  const [degrees = null, minutes = 0, seconds = 0] = parts.map(parseDecimal);
  if (
    degrees === null ||
    minutes === null ||
    seconds === null ||
    /[+-]/.test(text)
  ) {
    return null;
  }
  const hasValidSubdivisions =
    SEXAGESIMAL_PATTERN.test(parts.join(' ')) && minutes < 60 && seconds < 60;
  return parts.length === 1 || hasValidSubdivisions
    ? degrees + minutes / 60 + seconds / 3600
    : null;
}

/**
 * Parses decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere.
 * Returns null when `text` is not a value in the range of `axis`.
 */
export function parseCoordinate(
  text: string,
  axis: keyof Coordinates,
): number | null {
  const {limit, positive, negative} = AXES[axis];
  const asciiText = normalizeNumericText(text);
  const hasMinusSign = asciiText.startsWith('-');
  const hasNegativeHemisphere = negative.test(asciiText);
  if (hasMinusSign && !hasNegativeHemisphere && positive.test(asciiText)) {
    return null;
  }
  const magnitude = parseMagnitude(
    asciiText
      .replace(hasNegativeHemisphere ? negative : positive, ' ')
      .replace(/^[+-]/, ''),
  );
  if (magnitude === null || magnitude > limit) {
    return null;
  }
  return hasMinusSign || hasNegativeHemisphere ? -magnitude : magnitude;
}

/** Parses "latitude, longitude" as maps apps copy it. A decimal comma is not a separator. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const asciiText = normalizeNumericText(text)
    .replace(/^\((.*)\)$/, '$1')
    .replace(PAIR_SPACE_PATTERN, '$1;');
  const [latitudeText = '', longitudeText = '', ...rest] = asciiText.split(
    asciiText.includes('.') ? /[,;]/ : /, |;/,
  );
  const latitude = parseCoordinate(latitudeText, 'latitude');
  const longitude = parseCoordinate(longitudeText, 'longitude');
  return latitude === null || longitude === null || rest.length > 0
    ? null
    : {latitude, longitude};
}
