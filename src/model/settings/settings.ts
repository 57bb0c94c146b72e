import type {NamedLocation} from '../location/namedLocation';
import type {RamadanPeriod} from '../ramadan/period';
import {
  type CalculationSettings,
  type HighLatitudeRule,
  type Madhab,
  mapPrayers,
  type Method,
  type Prayer,
  PRAYERS,
} from '../schedule';

export const LANGUAGES = ['en', 'ar'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** All null until a location is set. */
interface LocationFields {
  latitude: number | null;
  longitude: number | null;
  placeName: string | null;
  placeNameAr: string | null;
  countryCode: string | null;
  timezone: string | null;
}

interface CalculationFields {
  method: Method;
  madhab: Madhab;
  fajrAngle: number | null;
  ishaAngle: number | null;
  /** Null selects the method's own rule. */
  highLatitudeRule: HighLatitudeRule | null;
  adjustments: Record<Prayer, number>;
}

export interface Settings extends LocationFields, CalculationFields {
  appearance: Appearance;
  /** Null follows the phone's language. */
  language: Language | null;
  adhanEnabled: boolean;
  iqamaEnabled: boolean;
  checkInEnabled: boolean;
  adhanPrayers: readonly Prayer[];
  iqamaPrayers: readonly Prayer[];
  checkInPrayers: readonly Prayer[];
  onboarded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  latitude: null,
  longitude: null,
  placeName: null,
  placeNameAr: null,
  countryCode: null,
  timezone: null,
  method: 'MWL',
  madhab: 'Shafi',
  fajrAngle: null,
  ishaAngle: null,
  highLatitudeRule: null,
  adjustments: mapPrayers(() => 0),
  appearance: 'system',
  language: null,
  adhanEnabled: false,
  iqamaEnabled: false,
  checkInEnabled: false,
  adhanPrayers: PRAYERS,
  iqamaPrayers: PRAYERS,
  checkInPrayers: PRAYERS,
  onboarded: false,
};

/** Calculation settings whose location can be shown by name. */
export interface NamedCalculationSettings extends CalculationSettings {
  location: NamedLocation;
}

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'ar' : 'en';
}

/** Returns null until a location is set. */
export function getCalculationSettings(
  settings: Settings,
  adjustedRamadans: readonly RamadanPeriod[],
): NamedCalculationSettings | null {
  const {latitude, longitude, placeName, timezone} = settings;
  if (
    latitude === null ||
    longitude === null ||
    placeName === null ||
    timezone === null
  ) {
    return null;
  }
  return {
    location: {
      latitude,
      longitude,
      timeZone: timezone,
      countryCode: settings.countryCode ?? undefined,
      name: placeName,
      arabicName: settings.placeNameAr,
    },
    method: settings.method,
    madhab: settings.madhab,
    fajrAngle: settings.fajrAngle ?? undefined,
    ishaAngle: settings.ishaAngle ?? undefined,
    highLatitudeRule: settings.highLatitudeRule ?? undefined,
    adjustments: settings.adjustments,
    adjustedRamadans,
  };
}

export function getLocationFields(location: NamedLocation): LocationFields {
  return {
    latitude: location.latitude,
    longitude: location.longitude,
    placeName: location.name,
    placeNameAr: location.arabicName,
    countryCode: location.countryCode ?? null,
    timezone: location.timeZone,
  };
}

export function getCalculationFields(
  calculation: CalculationSettings,
): CalculationFields {
  return {
    method: calculation.method,
    madhab: calculation.madhab,
    fajrAngle: calculation.fajrAngle ?? null,
    ishaAngle: calculation.ishaAngle ?? null,
    highLatitudeRule: calculation.highLatitudeRule ?? null,
    adjustments: calculation.adjustments ?? DEFAULT_SETTINGS.adjustments,
  };
}
