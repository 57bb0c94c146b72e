import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NativeFocusAccess = {
  /** 'granted', 'denied', 'notDetermined' (never requested) or 'unsupported' (OS version). */
  status: string;
  /** iOS: ['screenTime']. Android: ['usageAccess', 'overlay'], plus 'exactAlarm' from API 31. */
  requiredGrants: string[];
  /** The subset of `requiredGrants` that the app does not hold. */
  missingGrants: string[];
};

export type NativeAppSelection = {
  /** Opaque to TypeScript. Empty when `count` is 0. */
  token: string;
  count: number;
};

export type NativePickerLabels = {
  title: string;
  searchHint: string;
  noResults: string;
  doneButton: string;
  cancelButton: string;
  isRightToLeft: boolean;
};

/** Shields from `startMs` (inclusive) to `endMs` (exclusive), in epoch milliseconds. */
export type NativeShieldInterval = {
  startMs: number;
  endMs: number;
  title: string;
  message: string;
};

export type NativeShieldLabels = {
  closeButton: string;
  /** Name of the Android foreground service's notification channel. */
  channelName: string;
  isRightToLeft: boolean;
};

/** Labels arrive translated because the app's language can differ from the system's. */
export interface Spec extends TurboModule {
  getAccess(): Promise<NativeFocusAccess>;
  /** Shows the system prompt or settings page of `grant`, and resolves when the user returns. */
  requestAccess(grant: string): Promise<NativeFocusAccess>;
  /** Resolves with null on cancel. An empty `selectionToken` starts with nothing selected. */
  pickApps(
    selectionToken: string,
    labels: NativePickerLabels,
  ): Promise<NativeAppSelection | null>;
  /** Replaces the stored plan and applies it at once. `intervals` are sorted and disjoint. */
  schedule(
    intervals: NativeShieldInterval[],
    selectionToken: string,
    labels: NativeShieldLabels,
  ): Promise<void>;
  /** Lifts the shield and deletes the stored plan and selection. Needs no access. */
  clear(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFocusShield');
