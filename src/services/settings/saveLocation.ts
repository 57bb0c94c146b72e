import type {LocationState} from '../../model/settings/relocation';
import {
  getCalculationFields,
  getLocationFields,
} from '../../model/settings/settings';
import {replaceIqamaOffsets} from '../db/queries/iqamaOffsets';
import {updateSettings} from '../db/queries/settings';
import type {Services} from '../Services';

export function saveLocation(
  {database}: Services,
  {calculation, iqamaOffsets}: Omit<LocationState, 'profiles'>,
): Promise<void> {
  return database.write(async connection => {
    await updateSettings(connection, {
      ...getLocationFields(calculation.location),
      ...getCalculationFields(calculation),
    });
    await replaceIqamaOffsets(connection, iqamaOffsets);
  });
}
