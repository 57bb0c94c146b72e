import type {ClockTime} from '../calendar/clockTime';
import {countMinutesBetween} from '../calendar/duration';
import type {LocalDate} from '../calendar/localDate';
import {calculateDaySchedule} from './daySchedule';
import {
  calculateResiduals,
  listFitCandidates,
  type FitCandidate,
  type FitTarget,
} from './fitCandidates';
import type {MethodParameters} from './methods';
import {MosqueTimesError, resolveMosqueTimes} from './mosqueTimes';
import {PRAYERS, type Prayer} from './prayer';
import {
  getMethodParameters,
  MAX_ADJUSTMENT_MINUTES,
  type CalculationSettings,
} from './settings';
import {suggestCalculationSettings} from './suggestion';

/** Covers a publisher's safety margin plus the distance to its reference point. */
const MAX_MARGIN_MINUTES = 12;
/** Only distance, never a safety margin, puts Maghrib before sunset. */
const MIN_MAGHRIB_MARGIN_MINUTES = -5;
/** Mosques that fix Isha after Maghrib choose a multiple of this. */
const ISHA_INTERVAL_STEP_MINUTES = 5;
/** In log-odds: an alternative is offered when it is over a twentieth as probable as the best fit. */
const MAX_ALTERNATIVE_COST = 3;

export interface MosqueFit {
  settings: CalculationSettings;
  /** Set when the day's Isha suits both an angle and a fixed interval. `settings` is one of the two. */
  ishaAlternatives: {
    intervalMinutes: number;
    interval: CalculationSettings;
    angle: CalculationSettings;
  } | null;
}

interface Fit {
  settings: CalculationSettings;
  implausiblePrayers: Prayer[];
  cost: number;
}

function isPlausibleMargin(prayer: Prayer, marginMinutes: number): boolean {
  const minMargin =
    prayer === 'maghrib' ? MIN_MAGHRIB_MARGIN_MINUTES : -MAX_MARGIN_MINUTES;
  return marginMinutes >= minMargin && marginMinutes <= MAX_MARGIN_MINUTES;
}

/** Whether Isha follows Maghrib by a round interval below the method's, such as 75 or 80 minutes. */
function hasShortenedInterval(
  {isha}: MethodParameters,
  adjustments: Record<Prayer, number>,
): boolean {
  const intervalChange = adjustments.isha - adjustments.maghrib;
  return (
    isha.kind === 'interval' &&
    isha.ramadanMinutes === undefined &&
    intervalChange < 0 &&
    intervalChange % ISHA_INTERVAL_STEP_MINUTES === 0 &&
    Math.abs(adjustments.isha) <= MAX_ADJUSTMENT_MINUTES
  );
}

/**
 * The logarithm prefers exact matches with one large margin to many near misses. A shift
 * common to all prayers, as from a reference point further west, counts once.
 */
function calculateResidualCost(residuals: number[]): number {
  const getCost = (minutes: number): number => Math.log(1 + minutes ** 2 / 2);
  return Math.min(
    ...[0, ...residuals].map(shift =>
      residuals.reduce(
        (sum, residual) => sum + getCost(residual - shift),
        getCost(shift),
      ),
    ),
  );
}

function evaluateCandidate(
  target: FitTarget,
  {settings, priorCost}: FitCandidate,
): Fit {
  const parameters = getMethodParameters(settings);
  const adjustments = calculateResiduals(target, settings);
  const isShortened = hasShortenedInterval(parameters, adjustments);
  const marginPrayers = PRAYERS.filter(
    prayer => prayer !== 'isha' || !isShortened,
  );
  return {
    settings: {...settings, adjustments},
    implausiblePrayers: marginPrayers.filter(
      prayer =>
        !isPlausibleMargin(
          prayer,
          adjustments[prayer] + parameters.offsetMinutes[prayer],
        ),
    ),
    cost:
      priorCost +
      calculateResidualCost(marginPrayers.map(prayer => adjustments[prayer])),
  };
}

function selectBetterFit(first: Fit, second: Fit): Fit {
  const order =
    first.implausiblePrayers.length - second.implausiblePrayers.length ||
    first.cost - second.cost;
  return order <= 0 ? first : second;
}

function hasIshaInterval({settings}: Fit): boolean {
  return getMethodParameters(settings).isha.kind === 'interval';
}

/**
 * The most probable settings that give `mosqueTimes` on `date`. Each result replaces `settings`
 * as a whole: it omits the angles and the high-latitude rule when it does not use them.
 *
 * @throws MosqueTimesError naming the prayers that are invalid, out of order or implausible.
 */
export function fitMosqueTimes(
  date: LocalDate,
  mosqueTimes: Record<Prayer, ClockTime>,
  settings: CalculationSettings,
): MosqueFit {
  const suggestion = suggestCalculationSettings(settings.location);
  const reference = calculateDaySchedule(date, suggestion);
  const times = resolveMosqueTimes(
    mosqueTimes,
    reference,
    settings.location.timeZone,
  );
  const target = {date, times};
  const fits = listFitCandidates(target, settings, suggestion).map(candidate =>
    evaluateCandidate(target, candidate),
  );
  const bestFit = fits.reduce(selectBetterFit);
  if (bestFit.implausiblePrayers.length > 0) {
    throw new MosqueTimesError('implausible', bestFit.implausiblePrayers);
  }

  const probableFits = fits.filter(
    ({implausiblePrayers, cost}) =>
      implausiblePrayers.length === 0 &&
      cost < bestFit.cost + MAX_ALTERNATIVE_COST,
  );
  const intervalFits = probableFits.filter(hasIshaInterval);
  const angleFits = probableFits.filter(fit => !hasIshaInterval(fit));
  const intervalMinutes = countMinutesBetween(times.maghrib, times.isha);
  const isAmbiguous =
    intervalMinutes % ISHA_INTERVAL_STEP_MINUTES === 0 &&
    intervalFits.length > 0 &&
    angleFits.length > 0;
  return {
    settings: bestFit.settings,
    ishaAlternatives: isAmbiguous
      ? {
          intervalMinutes,
          interval: intervalFits.reduce(selectBetterFit).settings,
          angle: angleFits.reduce(selectBetterFit).settings,
        }
      : null,
  };
}

/** The `settings` of `fitMosqueTimes`. */
export function fitCalculationSettings(
  date: LocalDate,
  mosqueTimes: Record<Prayer, ClockTime>,
  settings: CalculationSettings,
): CalculationSettings {
  return fitMosqueTimes(date, mosqueTimes, settings).settings;
}
