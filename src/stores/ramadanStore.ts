import {create} from 'zustand';

interface RamadanSelection {
  hijriYear: number;
  /**
   * The key of the root route at the time of the selection. Each launch and each
   * onboarding creates a new key, so a selection does not outlive "Delete all data".
   */
  rootRouteKey: string | undefined;
}

export const useRamadanStore = create<{selection: RamadanSelection | null}>(
  () => ({selection: null}),
);
