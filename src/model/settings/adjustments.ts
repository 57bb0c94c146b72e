import {type CalculationSettings, type Prayer, PRAYERS} from '../schedule';

export function listAdjustedPrayers({
  adjustments,
}: Pick<CalculationSettings, 'adjustments'>): Prayer[] {
  return PRAYERS.filter(prayer => (adjustments?.[prayer] ?? 0) !== 0);
}
