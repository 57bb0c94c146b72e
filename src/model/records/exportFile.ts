import {z} from 'zod';
import type {LocalDate} from '../calendar/localDate';
import type {Records} from './records';
import {recordsSchema} from './recordsSchema';

const FORMAT_NAME = 'sukun-records';
const FORMAT_VERSION = 1;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export interface ExportFile extends Records {
  exportedOn: LocalDate;
}

export interface FileProblem {
  cause: 'unreadable' | 'oversized' | 'unrelated' | 'newerVersion' | 'damaged';
  /** The path of the first invalid value, such as `prayerLogs[3].date`. */
  fieldPath?: string;
}

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number().optional().catch(undefined),
});
const fileSchema = recordsSchema.extend({
  version: z.literal(FORMAT_VERSION),
  exportedOn: z.iso.date(),
});

export function serializeExportFile(file: ExportFile): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...file,
  });
}

export function parseExportFile(
  text: string,
): {file: ExportFile} | {problem: FileProblem} {
  let content: unknown;
  try {
    // trim also removes a byte order mark.
    content = JSON.parse(text.trim());
  } catch {
    return {
      problem: {cause: text.includes(FORMAT_NAME) ? 'damaged' : 'unrelated'},
    };
  }
  const header = headerSchema.safeParse(content);
  if (!header.success) {
    return {problem: {cause: 'unrelated'}};
  }
  if ((header.data.version ?? 0) > FORMAT_VERSION) {
    return {problem: {cause: 'newerVersion'}};
  }
  const result = fileSchema.safeParse(content);
  if (!result.success) {
    return {
      problem: {
        cause: 'damaged',
        fieldPath: z.core.toDotPath(result.error.issues[0]?.path ?? []),
      },
    };
  }
  const {version, ...file} = result.data;
  return {file};
}
