import {
  getCalculationFields,
  getLocationFields,
  type NamedCalculationSettings,
} from '../../model/settings/settings';
import {deleteAllIqamaOffsets} from '../db/queries/iqamaOffsets';
import {updateSettings} from '../db/queries/settings';
import type {Services} from '../Services';

export interface LocationUpdate {
  calculation: NamedCalculationSettings;
  shouldClearIqama: boolean;
}

export function saveLocation(
  {database}: Services,
  {calculation, shouldClearIqama}: LocationUpdate,
): Promise<void> {
  return database.write(async connection => {
    await updateSettings(connection, {
      ...getLocationFields(calculation.location),
      ...getCalculationFields(calculation),
    });
    if (shouldClearIqama) {
      await deleteAllIqamaOffsets(connection);
    }
  });
}
