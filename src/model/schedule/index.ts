export type {Coordinates, GeoLocation} from '../geo/coordinates';
export {calculateDaySchedule, type DaySchedule} from './daySchedule';
export {fitCalculationSettings, fitMosqueTimes, type MosqueFit} from './fit';
export {isHighLatitudeRuleRelevant} from './highLatitude';
export {
  calculateIqama,
  MAX_IQAMA_OFFSET_MINUTES,
  type Iqama,
  type IqamaFallbackReason,
  type IqamaOffset,
} from './iqama';
export {
  DEFAULT_CUSTOM_ANGLES,
  HIGH_LATITUDE_RULES,
  METHOD_PARAMETERS,
  METHODS,
  type HighLatitudeRule,
  type Method,
  type MethodParameters,
  type ScheduleEvent,
} from './methods';
export {MosqueTimesError} from './mosqueTimes';
export {
  findCurrentPrayer,
  findNextPrayer,
  getPrayerEnd,
  listPrayerOccurrences,
  type PrayerOccurrence,
} from './occurrences';
export {mapPrayers, PRAYERS, type Prayer} from './prayer';
export {
  getMethodParameters,
  MADHABS,
  MAX_ADJUSTMENT_MINUTES,
  MAX_CUSTOM_ANGLE,
  MIN_CUSTOM_ANGLE,
  parseCustomAngle,
  type CalculationSettings,
  type Madhab,
} from './settings';
export {suggestCalculationSettings} from './suggestion';
