import type {IqamaOffset} from '../../model/schedule';
import type {IqamaPrayer} from '../../model/settings/iqamaWeek';
import {deleteIqamaOffset, saveIqamaOffset} from '../db/queries/iqamaOffsets';
import type {Services} from '../Services';

export interface IqamaUpdate {
  prayer: IqamaPrayer;
  /** Null removes the iqama of `prayer`. */
  offset: IqamaOffset | null;
}

export function saveIqama(
  {database}: Services,
  {prayer, offset}: IqamaUpdate,
): Promise<void> {
  return database.write(connection =>
    offset === null
      ? deleteIqamaOffset(connection, prayer)
      : saveIqamaOffset(connection, offset),
  );
}
