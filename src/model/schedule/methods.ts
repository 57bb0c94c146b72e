import type {Prayer} from './prayer';

export const METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'Makkah',
  'Karachi',
  'Tehran',
  'Custom',
  'Moonsighting',
  'Algeria',
  'Bosnia',
  'Brunei',
  'DiyanetEurope',
  'France',
  'Indonesia',
  'Iraq',
  'ISNAFixedIsha',
  'Jafari',
  'Jordan',
  'Kazakhstan',
  'Kuwait',
  'Kyrgyzstan',
  'Libya',
  'London',
  'Malaysia',
  'Morocco',
  'Oman',
  'Portugal',
  'Qatar',
  'Russia',
  'Singapore',
  'SriLanka',
  'Syria',
  'Tunisia',
  'Turkey',
  'UAE',
  'Uzbekistan',
] as const;
export type Method = (typeof METHODS)[number];

/** The rules that a user can choose. */
export const HIGH_LATITUDE_RULES = [
  'seventhOfNight',
  'twilightAngle',
  'middleOfNight',
] as const;
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export type ScheduleEvent = Prayer | 'sunrise';

export type IshaDefinition =
  | {kind: 'angle'; angle: number}
  | {kind: 'interval'; minutes: number; ramadanMinutes?: number};

/** Angles are degrees of the sun's centre below the horizon. */
export interface MethodParameters {
  fajrAngle: number;
  isha: IshaDefinition;
  /** Maghrib is at sunset when undefined. */
  maghribAngle?: number;
  /** Added before rounding to the nearest minute, so 0.5 rounds up. */
  offsetMinutes: Record<ScheduleEvent, number>;
  /** `seventhOfNight` when undefined. */
  highLatitudeRule?: HighLatitudeRule | 'moonsighting' | 'diyanet';
  /** Fajr and Isha are bounded all year by the Moonsighting Committee's seasonal curves. */
  hasSeasonalTwilight?: boolean;
  /** The publisher uses the sun's declination at 00:00 UTC for the whole day. */
  hasFixedDeclination?: boolean;
  /** The publisher's rounding can put Maghrib before sunset, so other countries round it up. */
  publisherCountryCode?: string;
  /** The minutes by which the publisher advances sunrise and delays Maghrib at an elevation. */
  getElevationMinutes?: (elevationMetres: number) => number;
}

type OffsetRow = [
  fajr: number,
  sunrise: number,
  dhuhr: number,
  asr: number,
  maghrib: number,
  isha: number,
];

/** Without a table to follow, rounding must not put Dhuhr before noon or Maghrib before sunset. */
const DEFAULT_OFFSETS: OffsetRow = [0, 0, 1, 0, 0.5, 0];
const ZERO_OFFSETS: OffsetRow = [0, 0, 0, 0, 0, 0];
const DIYANET_OFFSETS: OffsetRow = [0, -7, 5, 4, 7, 0];

function defineMethod(
  fajrAngle: number,
  ishaDefinition: number | IshaDefinition,
  [fajr, sunrise, dhuhr, asr, maghrib, isha]: OffsetRow = DEFAULT_OFFSETS,
  options: Partial<MethodParameters> = {},
): MethodParameters {
  return {
    fajrAngle,
    isha:
      typeof ishaDefinition === 'number'
        ? {kind: 'angle', angle: ishaDefinition}
        : ishaDefinition,
    offsetMinutes: {fajr, sunrise, dhuhr, asr, maghrib, isha},
    ...options,
  };
}

const MOONSIGHTING_OPTIONS: Partial<MethodParameters> = {
  highLatitudeRule: 'moonsighting',
  hasSeasonalTwilight: true,
};

/** The angles of the Custom method until the user sets them. */
export const DEFAULT_CUSTOM_ANGLES = {fajrAngle: 18, ishaAngle: 17} as const;

/** docs/calculation.md gives the publisher and the source of each row. */
export const METHOD_PARAMETERS: Record<Method, MethodParameters> = {
  MWL: defineMethod(18, 17),
  ISNA: defineMethod(15, 15),
  Egypt: defineMethod(19.5, 17.5, ZERO_OFFSETS, {publisherCountryCode: 'EG'}),
  Makkah: defineMethod(
    18.5,
    {kind: 'interval', minutes: 90, ramadanMinutes: 120},
    [0.5, -0.5, 0.5, 0.5, 0.5, 0.5],
  ),
  Karachi: defineMethod(18, 18, ZERO_OFFSETS, {publisherCountryCode: 'PK'}),
  Tehran: defineMethod(17.7, 14, [0, 0, 0.5, 0, 0, 0], {maghribAngle: 4.5}),
  Custom: defineMethod(
    DEFAULT_CUSTOM_ANGLES.fajrAngle,
    DEFAULT_CUSTOM_ANGLES.ishaAngle,
  ),
  Moonsighting: defineMethod(18, 18, [0, 0, 5, 0, 3, 0], MOONSIGHTING_OPTIONS),
  Algeria: defineMethod(18, 17, [0.5, 0.5, 0.5, 0.5, 3.5, 0.5]),
  Bosnia: defineMethod(18, 16, [0, -5.5, 0.5, 0, 5.5, 0]),
  Brunei: defineMethod(20, 18),
  DiyanetEurope: defineMethod(18, 16, DIYANET_OFFSETS, {
    highLatitudeRule: 'diyanet',
    hasFixedDeclination: true,
  }),
  France: defineMethod(12, 12, [-4, 0, 5, 0.5, 3, 5]),
  Indonesia: defineMethod(20, 18, [2.5, -3.2, 3.5, 2.5, 3.4, 2.5], {
    getElevationMinutes: metres => (metres >= 650 ? 4 : 0),
  }),
  Iraq: defineMethod(18, 17, [0, -0.5, 5, 3.5, 4, 0]),
  ISNAFixedIsha: defineMethod(
    15,
    {kind: 'interval', minutes: 90},
    [0, 0, 1, 0, 0.5, 0.5],
  ),
  Jafari: defineMethod(16, 14, DEFAULT_OFFSETS, {maghribAngle: 4}),
  Jordan: defineMethod(18, 18, [-0.5, -6.5, 0.5, 0.5, 6.5, 0.5]),
  Kazakhstan: defineMethod(15, 15, [0, -4, 4, 4, 4, 0], {
    highLatitudeRule: 'twilightAngle',
  }),
  Kuwait: defineMethod(18, 17.5, ZERO_OFFSETS, {publisherCountryCode: 'KW'}),
  Kyrgyzstan: defineMethod(18, 16, [-0.5, 0, 1, 1.5, 7, 0]),
  Libya: defineMethod(18.5, 18.5, [1, 0, 3, 0, 4, -1]),
  London: defineMethod(18, 18, [-1, -3, 5, 0.5, 3, 4.5], MOONSIGHTING_OPTIONS),
  Malaysia: defineMethod(18, 18, [1.9, -0.8, 2.8, 1.8, 2, 2]),
  Morocco: defineMethod(19, 17, [-0.3, -3, 5.1, 0.3, 4.1, 0.2], {
    getElevationMinutes: metres => 0.1 * Math.sqrt(metres),
  }),
  Oman: defineMethod(18, 18, [1.2, 1.2, 6.2, 6.2, 6.2, 1.2]),
  Portugal: defineMethod(18, 12, [0, 0, 5.5, 0.5, 3.5, 3]),
  Qatar: defineMethod(
    18,
    {kind: 'interval', minutes: 90},
    [-0.6, 0, 0, 0, 1.9, 1.9],
  ),
  Russia: defineMethod(16, 15, DEFAULT_OFFSETS, {
    highLatitudeRule: 'twilightAngle',
  }),
  Singapore: defineMethod(20, 18, [0.5, 0.5, 1.5, 0.5, 0.5, 0.5]),
  SriLanka: defineMethod(20, 18, [0.9, 0.3, 1.5, 1.5, 1.5, 0.8]),
  Syria: defineMethod(18, 17, [0, -0.5, 1, 0, 2, 0]),
  Tunisia: defineMethod(18.1, 18.1, [0, 0, 7, 0, 2.5, 0]),
  Turkey: defineMethod(18, 17, DIYANET_OFFSETS, {hasFixedDeclination: true}),
  UAE: defineMethod(18.2, 18.2, [0, -3.5, 3, 1, 3.5, 0]),
  Uzbekistan: defineMethod(15.5, 15.5, [0, 0, 0, 0, 4, 0]),
};
