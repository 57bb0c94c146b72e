import initial from './0000_initial.sql';

/** In order of application. A released migration is never edited. */
export const MIGRATIONS: readonly string[] = [initial];
