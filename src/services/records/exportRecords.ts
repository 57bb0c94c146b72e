import type {LocalDate} from '../../model/calendar/localDate';
import {serializeExportFile} from '../../model/records/exportFile';
import {readPreferences, readRecordLists} from '../db/queries/records';
import type {Services} from '../Services';

export async function exportRecords(
  {database, documentPicker}: Services,
  today: LocalDate,
): Promise<'saved' | 'cancelled'> {
  const file = await database.read(async connection => ({
    exportedOn: today,
    preferences: await readPreferences(connection),
    ...(await readRecordLists(connection)),
  }));
  return documentPicker.saveJsonFile(
    `sukun-${today}.json`,
    serializeExportFile(file),
  );
}
