import type {MissedFastDraft} from '../../model/ramadan/missedFast';
import {
  deleteMissedFast,
  insertMissedFast,
  updateMissedFast,
} from '../db/queries/ramadan';
import type {Services} from '../Services';

export function saveMissedFast(
  {database, createUuid}: Services,
  {id, ...fields}: MissedFastDraft,
): Promise<void> {
  return database.write(connection =>
    id === null
      ? insertMissedFast(connection, {...fields, id: createUuid()})
      : updateMissedFast(connection, {...fields, id}),
  );
}

export function removeMissedFast(
  {database}: Services,
  id: string,
): Promise<void> {
  return database.write(connection => deleteMissedFast(connection, id));
}
