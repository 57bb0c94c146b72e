import {MAX_ADJUSTMENT_MINUTES, type Prayer} from '../../model/schedule';
import {clamp} from '../../model/schedule/numeric';
import {readSettings, updateSettings} from '../db/queries/settings';
import type {Services} from '../Services';

export interface AdjustmentShift {
  prayer: Prayer;
  deltaMinutes: number;
}

/** Adds to the stored value, so that each of several quick presses counts. */
export function shiftAdjustment(
  {database}: Services,
  {prayer, deltaMinutes}: AdjustmentShift,
): Promise<void> {
  return database.write(async connection => {
    const {adjustments} = await readSettings(connection);
    const minutes = clamp(
      adjustments[prayer] + deltaMinutes,
      -MAX_ADJUSTMENT_MINUTES,
      MAX_ADJUSTMENT_MINUTES,
    );
    await updateSettings(connection, {
      adjustments: {...adjustments, [prayer]: minutes},
    });
  });
}
