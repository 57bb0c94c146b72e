export type ReadFileResult =
  {status: 'read'; text: string} | {status: 'cancelled' | 'oversized'};

/** The system's document picker. Both methods reject on an I/O failure. */
export interface DocumentPicker {
  /** Does not read a file of more than `maxBytes`. */
  readTextFile(maxBytes: number): Promise<ReadFileResult>;
  saveJsonFile(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
}
