import type {RamadanPeriod} from '../../model/ramadan/period';
import {
  deleteAdjustedRamadan,
  upsertAdjustedRamadan,
} from '../db/queries/ramadan';
import type {Services} from '../Services';

export function saveRamadanDates(
  {database}: Services,
  period: RamadanPeriod,
): Promise<void> {
  return database.write(connection =>
    upsertAdjustedRamadan(connection, period),
  );
}

export function resetRamadanDates(
  {database}: Services,
  hijriYear: number,
): Promise<void> {
  return database.write(connection =>
    deleteAdjustedRamadan(connection, hijriYear),
  );
}
