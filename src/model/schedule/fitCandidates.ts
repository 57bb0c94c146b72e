import {countMinutesBetween} from '../calendar/duration';
import type {LocalDate} from '../calendar/localDate';
import {calculateDaySchedule} from './daySchedule';
import {
  hasTwilightDiscontinuity,
  isHighLatitudeRuleRelevant,
  type TwilightPrayer,
} from './highLatitude';
import {HIGH_LATITUDE_RULES, METHODS, type Method} from './methods';
import {mapPrayers, type Prayer} from './prayer';
import type {CalculationSettings, Madhab} from './settings';

export interface FitTarget {
  date: LocalDate;
  times: Record<Prayer, Date>;
}

export interface FitCandidate {
  /** Has no adjustments. */
  settings: CalculationSettings;
  /** The negative log-odds, against the suggested method, that a mosque uses these settings. */
  priorCost: number;
}

const PRIOR_COSTS = {
  suggestedMethod: 0,
  currentSettings: 1,
  internationalMethod: 1.5,
  foreignMethod: 3,
  customAngles: 3,
  unequalAngles: 0.5,
  fractionalAngle: 0.5,
  alternativeRule: 1,
};

const INTERNATIONAL_METHODS: readonly Method[] = [
  'MWL',
  'ISNA',
  'ISNAFixedIsha',
  'Egypt',
  'Makkah',
  'Karachi',
  'Moonsighting',
];

/** The range of published angles, 12° to 20°, in half degrees. */
const PLAUSIBLE_ANGLES = Array.from({length: 17}, (_, index) => 12 + index / 2);
const ANGLE_CANDIDATE_COUNT = 4;

/** The adjustments that turn the times of `settings` into the target's. */
export function calculateResiduals(
  target: FitTarget,
  settings: CalculationSettings,
): Record<Prayer, number> {
  const {times} = calculateDaySchedule(target.date, settings);
  return mapPrayers(prayer =>
    countMinutesBetween(times[prayer], target.times[prayer]),
  );
}

function findNearestMadhab(
  target: FitTarget,
  settings: CalculationSettings,
): Madhab {
  const getError = (madhab: Madhab): number =>
    Math.abs(calculateResiduals(target, {...settings, madhab}).asr);
  return getError('Hanafi') < getError('Shafi') ? 'Hanafi' : 'Shafi';
}

function listCustomCandidates(
  target: FitTarget,
  base: CalculationSettings,
): FitCandidate[] {
  const createSettings = (
    fajrAngle: number,
    ishaAngle: number,
  ): CalculationSettings => ({...base, method: 'Custom', fajrAngle, ishaAngle});
  const samples = PLAUSIBLE_ANGLES.map(angle => ({
    angle,
    ...calculateResiduals(target, createSettings(angle, angle)),
  }));
  const listNearestAngles = (prayer: TwilightPrayer): number[] =>
    [...samples]
      .sort((a, b) => Math.abs(a[prayer]) - Math.abs(b[prayer]))
      .slice(0, ANGLE_CANDIDATE_COUNT)
      .map(sample => sample.angle);

  return listNearestAngles('fajr').flatMap(fajrAngle =>
    listNearestAngles('isha').map(ishaAngle => ({
      settings: createSettings(fajrAngle, ishaAngle),
      priorCost:
        PRIOR_COSTS.customAngles +
        (fajrAngle === ishaAngle ? 0 : PRIOR_COSTS.unequalAngles) +
        (Number.isInteger(fajrAngle) ? 0 : PRIOR_COSTS.fractionalAngle) +
        (Number.isInteger(ishaAngle) ? 0 : PRIOR_COSTS.fractionalAngle),
    })),
  );
}

function getMethodPriorCost(method: Method, suggestedMethod: Method): number {
  if (method === suggestedMethod) {
    return PRIOR_COSTS.suggestedMethod;
  }
  return INTERNATIONAL_METHODS.includes(method)
    ? PRIOR_COSTS.internationalMethod
    : PRIOR_COSTS.foreignMethod;
}

/** A winter day cannot reveal the summer rule, so a rule that changes smoothly wins a tie. */
function listRuleVariants(candidate: FitCandidate): FitCandidate[] {
  const {settings, priorCost} = candidate;
  if (!isHighLatitudeRuleRelevant(settings)) {
    return [candidate];
  }
  const defaultRule = hasTwilightDiscontinuity(settings)
    ? 'twilightAngle'
    : undefined;
  return [undefined, ...HIGH_LATITUDE_RULES].map(highLatitudeRule => ({
    settings: {...settings, highLatitudeRule},
    priorCost:
      priorCost +
      (highLatitudeRule === defaultRule ? 0 : PRIOR_COSTS.alternativeRule),
  }));
}

export function listFitCandidates(
  target: FitTarget,
  current: CalculationSettings,
  suggestion: CalculationSettings,
): FitCandidate[] {
  const madhab = findNearestMadhab(target, suggestion);
  const base = {
    ...suggestion,
    madhab,
    adjustedRamadans: current.adjustedRamadans,
  };
  const presets = METHODS.filter(method => method !== 'Custom').map(method => ({
    settings: {...base, method},
    priorCost: getMethodPriorCost(method, suggestion.method),
  }));
  return [
    ...[...presets, ...listCustomCandidates(target, base)].flatMap(
      listRuleVariants,
    ),
    {
      settings: {...current, madhab, adjustments: undefined},
      priorCost: PRIOR_COSTS.currentSettings,
    },
  ];
}
