/** Small values whose loss costs nothing, such as a dismissed prompt. Records go in the database. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}
