import type {LocalDate} from '../../model/calendar/localDate';
import {exportRecords} from '../../services/records/exportRecords';
import {useWrite, type Write} from '../useWrite';

export function useExportRecords(): Write<LocalDate, 'saved' | 'cancelled'> {
  return useWrite(exportRecords);
}
