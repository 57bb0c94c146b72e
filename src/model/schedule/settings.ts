import {assertCoordinates, type GeoLocation} from '../geo/coordinates';
import {parseDecimal} from '../input/normalize';
import type {RamadanPeriod} from '../ramadan/period';
import {
  DEFAULT_CUSTOM_ANGLES,
  METHOD_PARAMETERS,
  type HighLatitudeRule,
  type Method,
  type MethodParameters,
} from './methods';
import {PRAYERS, type Prayer} from './prayer';

export const MADHABS = ['Shafi', 'Hanafi'] as const;
export type Madhab = (typeof MADHABS)[number];

export const MIN_CUSTOM_ANGLE = 9;
export const MAX_CUSTOM_ANGLE = 22;
export const MAX_ADJUSTMENT_MINUTES = 30;

export interface CalculationSettings {
  location: GeoLocation;
  method: Method;
  madhab: Madhab;
  /** Read only by the Custom method. */
  fajrAngle?: number;
  /** Read only by the Custom method. */
  ishaAngle?: number;
  /** The method's own rule when undefined. */
  highLatitudeRule?: HighLatitudeRule;
  /** Whole minutes added to each prayer. */
  adjustments?: Record<Prayer, number>;
  adjustedRamadans?: readonly RamadanPeriod[];
}

function isCustomAngle(angle: number): boolean {
  return angle >= MIN_CUSTOM_ANGLE && angle <= MAX_CUSTOM_ANGLE;
}

/** Parses a typed angle, with or without a degree sign. Null when empty, malformed or out of range. */
export function parseCustomAngle(text: string): number | null {
  const angle = parseDecimal(text.replace('°', ''));
  return angle !== null && isCustomAngle(angle) ? angle : null;
}

/** The method's row of the parameter table, with the user's angles for Custom. */
export function getMethodParameters({
  method,
  fajrAngle = DEFAULT_CUSTOM_ANGLES.fajrAngle,
  ishaAngle = DEFAULT_CUSTOM_ANGLES.ishaAngle,
}: Pick<
  CalculationSettings,
  'method' | 'fajrAngle' | 'ishaAngle'
>): MethodParameters {
  return method === 'Custom'
    ? {
        ...METHOD_PARAMETERS.Custom,
        fajrAngle,
        isha: {kind: 'angle', angle: ishaAngle},
      }
    : METHOD_PARAMETERS[method];
}

export function assertCalculationSettings(settings: CalculationSettings): void {
  assertCoordinates(settings.location);
  for (const field of ['fajrAngle', 'ishaAngle'] as const) {
    const angle = settings[field];
    if (
      settings.method === 'Custom' &&
      angle !== undefined &&
      !isCustomAngle(angle)
    ) {
      throw new RangeError(
        `${field} must be from ${MIN_CUSTOM_ANGLE} to ${MAX_CUSTOM_ANGLE}, got ${angle}`,
      );
    }
  }
  for (const prayer of PRAYERS) {
    const minutes = settings.adjustments?.[prayer] ?? 0;
    if (
      !Number.isInteger(minutes) ||
      Math.abs(minutes) > MAX_ADJUSTMENT_MINUTES
    ) {
      throw new RangeError(
        `adjustments.${prayer} must be an integer within ±${MAX_ADJUSTMENT_MINUTES}, got ${minutes}`,
      );
    }
  }
}
