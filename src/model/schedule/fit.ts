import type {ClockTime} from '../calendar/clockTime';
import {countMinutesBetween} from '../calendar/duration';
import type {LocalDate} from '../calendar/localDate';
import {calculateDaySchedule} from './daySchedule';
import {HIGH_LATITUDE_RULES, METHODS} from './methods';
import {rejectPrayers, resolveMosqueTimes} from './mosqueTimes';
import {mapPrayers, PRAYERS, type Prayer} from './prayer';
import {MADHABS, type CalculationSettings} from './settings';
import {suggestCalculationSettings} from './suggestion';

const MAX_PLAUSIBLE_ADJUSTMENT_MINUTES = 10;

/** @throws MosqueTimesError naming the prayers that are invalid, out of order or implausible. */
export function fitCalculationSettings(
  date: LocalDate,
  mosqueTimes: Record<Prayer, ClockTime>,
  settings: CalculationSettings,
): CalculationSettings {
  const {location, adjustedRamadans} = settings;
  const suggestion = suggestCalculationSettings(location);
  const targets = resolveMosqueTimes(
    mosqueTimes,
    calculateDaySchedule(date, suggestion),
    location.timeZone,
  );
  const {fitted} = [suggestion.method, ...METHODS]
    .flatMap(method =>
      MADHABS.flatMap(madhab =>
        [undefined, ...HIGH_LATITUDE_RULES].map(highLatitudeRule => {
          const candidate = {
            location,
            adjustedRamadans,
            method,
            madhab,
            highLatitudeRule,
          };
          const {times} = calculateDaySchedule(date, candidate);
          const adjustments = mapPrayers(prayer =>
            countMinutesBetween(times[prayer], targets[prayer]),
          );
          const cost = PRAYERS.reduce(
            (sum, prayer) => sum + Math.abs(adjustments[prayer]),
            0,
          );
          return {fitted: {...candidate, adjustments}, cost};
        }),
      ),
    )
    .reduce((best, fit) => (fit.cost < best.cost ? fit : best));
  rejectPrayers(
    'implausible',
    prayer =>
      Math.abs(fitted.adjustments[prayer]) > MAX_PLAUSIBLE_ADJUSTMENT_MINUTES,
  );
  return fitted;
}
