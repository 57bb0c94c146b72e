import {z} from 'zod';
import NativeFocusShield from '../../../specs/NativeFocusShield';
import {FOCUS_ACCESS_STATUSES, FOCUS_GRANTS} from '../../model/focus';
import type {FocusShield} from './FocusShield';

const grantsSchema = z.array(z.enum(FOCUS_GRANTS));
const accessSchema = z.object({
  status: z.enum(FOCUS_ACCESS_STATUSES),
  requiredGrants: grantsSchema,
  missingGrants: grantsSchema,
});

export const nativeFocusShield: FocusShield = {
  getAccess: async () =>
    accessSchema.parse(await NativeFocusShield.getAccess()),
  requestAccess: async grant =>
    accessSchema.parse(await NativeFocusShield.requestAccess(grant)),
  pickApps: (selectionToken, labels) =>
    NativeFocusShield.pickApps(selectionToken, labels),
  schedule: ({intervals, selectionToken, labels}) =>
    NativeFocusShield.schedule(intervals, selectionToken, labels),
  clear: () => NativeFocusShield.clear(),
};
