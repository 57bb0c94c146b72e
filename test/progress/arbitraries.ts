import * as fc from 'fast-check';
import {addDays, listDates} from '../../src/model/calendar/localDate';

/** Crosses a year boundary and a leap day. */
export const SAMPLE_DATES = listDates('2027-12-25', 70);

export const dateArbitrary = fc.constantFrom(...SAMPLE_DATES);

/** Unsorted, and possibly overlapping. */
export const pausesArbitrary = fc
  .array(fc.tuple(dateArbitrary, fc.option(fc.nat(8), {freq: 12})), {
    maxLength: 5,
  })
  .map(entries =>
    entries.map(([startDate, dayCount], index) => ({
      id: String(index),
      startDate,
      endDate: dayCount === null ? null : addDays(startDate, dayCount),
    })),
  );
