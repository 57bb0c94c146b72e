import {create} from 'zustand';
import type {SynchronizationResult} from '../services/scheduling/synchronizeSchedules';

/** The result of the latest schedule synchronization that the UI started. */
export const useSynchronizationStore = create<SynchronizationResult>(() => ({
  hasFocusFailed: false,
  haveRemindersFailed: false,
}));
