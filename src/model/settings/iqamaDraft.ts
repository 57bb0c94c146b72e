import type {ClockTime} from '../calendar/clockTime';
import {addMinutes, MS_PER_MINUTE} from '../calendar/duration';
import {getClockTime} from '../calendar/timeZone';
import type {IqamaOffset} from '../schedule';
import type {IqamaPrayer} from './iqamaWeek';

export const IQAMA_MODES = ['none', 'offset', 'fixed'] as const;

/** An iqama being edited. Each mode's value is kept while another mode is selected. */
export interface IqamaDraft {
  mode: (typeof IQAMA_MODES)[number];
  minutesAfter: number;
  fixedTime: ClockTime;
}

const DEFAULT_OFFSET_MINUTES = 10;
const FIXED_TIME_STEP_MINUTES = 5;

/** Without a stored fixed time, proposes the offset's time rounded up to five minutes. */
export function createIqamaDraft(
  offset: IqamaOffset | undefined,
  adhanAt: Date,
  timeZone: string,
): IqamaDraft {
  const minutesAfter = offset?.minutesAfter ?? DEFAULT_OFFSET_MINUTES;
  if (offset?.fixedTime) {
    return {mode: 'fixed', minutesAfter, fixedTime: offset.fixedTime};
  }
  const stepMs = FIXED_TIME_STEP_MINUTES * MS_PER_MINUTE;
  const iqamaMs = addMinutes(adhanAt, minutesAfter).getTime();
  return {
    mode: offset ? 'offset' : 'none',
    minutesAfter,
    fixedTime: getClockTime(
      new Date(Math.ceil(iqamaMs / stepMs) * stepMs),
      timeZone,
    ),
  };
}

/** Null for the mode `none`. */
export function convertDraftToOffset(
  prayer: IqamaPrayer,
  {mode, minutesAfter, fixedTime}: IqamaDraft,
): IqamaOffset | null {
  return mode === 'none'
    ? null
    : {prayer, minutesAfter, fixedTime: mode === 'fixed' ? fixedTime : null};
}
