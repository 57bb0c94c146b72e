import type {
  NativeAppSelection,
  NativePickerLabels,
  NativeShieldInterval,
  NativeShieldLabels,
} from '../../../specs/NativeFocusShield';
import type {FocusGrant, SystemAccess} from '../../model/focus';

export type AppSelection = NativeAppSelection;
export type PickerLabels = NativePickerLabels;

export interface ShieldPlan {
  /** Sorted and disjoint. */
  intervals: NativeShieldInterval[];
  selectionToken: string;
  labels: NativeShieldLabels;
}

/** The system's screen-time controls. Every method can reject. */
export interface FocusShield {
  /** Never shows a prompt. */
  getAccess(): Promise<SystemAccess>;
  /** Shows the system prompt or settings page of `grant`, and resolves when the user returns. */
  requestAccess(grant: FocusGrant): Promise<SystemAccess>;
  /** Resolves with null on cancel. An empty `selectionToken` starts with nothing selected. */
  pickApps(
    selectionToken: string,
    labels: PickerLabels,
  ): Promise<AppSelection | null>;
  /** Replaces the stored plan and applies it at once. */
  schedule(plan: ShieldPlan): Promise<void>;
  /** Lifts the shield and deletes the stored plan. */
  clear(): Promise<void>;
}
