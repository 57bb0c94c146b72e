import {
  type AdjustmentShift,
  shiftAdjustment,
} from '../../services/settings/shiftAdjustment';
import {useWrite, type Write} from '../useWrite';

export function useShiftAdjustment(): Write<AdjustmentShift> {
  return useWrite(shiftAdjustment);
}
