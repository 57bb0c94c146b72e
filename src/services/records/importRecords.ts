import {
  type ExportFile,
  type FileProblem,
  MAX_FILE_BYTES,
  parseExportFile,
} from '../../model/records/exportFile';
import {type ImportPreview, planImport} from '../../model/records/importPlan';
import {countRecords} from '../../model/records/records';
import {
  insertRecordLists,
  readRecordLists,
  replacePreferences,
} from '../db/queries/records';
import type {Services} from '../Services';

export interface ImportRequest {
  file: ExportFile;
  shouldReplacePreferences: boolean;
}

/** Lets the user pick a file, and changes nothing. Returns null when the picker is cancelled. */
export async function previewImport({
  database,
  documentPicker,
}: Services): Promise<{preview?: ImportPreview; problem?: FileProblem} | null> {
  const selection = await documentPicker.readTextFile(MAX_FILE_BYTES);
  if (selection.status !== 'read') {
    return selection.status === 'oversized'
      ? {problem: {cause: 'oversized'}}
      : null;
  }
  const result = parseExportFile(selection.text);
  if ('problem' in result) {
    return result;
  }
  const local = await database.read(readRecordLists);
  return {
    preview: {
      ...planImport(result.file, local),
      file: result.file,
      hasLocalRecords: countRecords(local) > 0,
    },
  };
}

/** Plans again inside the transaction, because a check-in can add a log after the preview. */
export function importRecords(
  {database}: Services,
  {file, shouldReplacePreferences}: ImportRequest,
): Promise<void> {
  return database.write(async connection => {
    const {additions} = planImport(file, await readRecordLists(connection));
    await insertRecordLists(connection, additions);
    if (shouldReplacePreferences) {
      await replacePreferences(connection, file.preferences);
    }
  });
}
