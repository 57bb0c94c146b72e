import {useState} from 'react';
import type {NamedLocation} from '../../model/location/namedLocation';
import {suggestCalculationSettings} from '../../model/schedule';
import {
  applyRelocation,
  type LocationState,
  planRelocation,
  type Relocation,
  type RelocationChange,
} from '../../model/settings/relocation';
import {saveLocation} from '../../services/settings/saveLocation';
import {showToast} from '../../stores/toastStore';
import {useConfiguration} from '../useConfiguration';
import {useFlag} from '../useFlag';
import {useFormatter} from '../useFormatter';
import {useWrite} from '../useWrite';
import {useTimeZoneChange} from './useTimeZoneChange';

export interface RelocationFlow {
  /** The move that awaits the user's decision, or null. */
  pendingRelocation: Relocation | null;
  /** Saves `destination` at once, unless the move offers other changes. */
  startRelocation: (destination: NamedLocation) => void;
  confirmRelocation: (
    relocation: Relocation,
    acceptedChanges: readonly RelocationChange[],
  ) => void;
  cancelRelocation: () => void;
}

export function useRelocation(): RelocationFlow {
  const formatter = useFormatter();
  const {calculation, iqamaOffsets} = useConfiguration();
  const {acknowledgeChange} = useTimeZoneChange();
  const profilesFlag = useFlag('locationProfiles');
  const write = useWrite(saveLocation);
  const [pendingRelocation, setPendingRelocation] = useState<Relocation | null>(
    null,
  );

  function saveState(state: LocationState): void {
    const name = formatter.formatLocationName(state.calculation.location);
    write.mutate(state, {
      onSuccess: () => {
        setPendingRelocation(null);
        profilesFlag.setValue(JSON.stringify(state.profiles));
        acknowledgeChange();
        showToast({
          message: formatter.t('settings.location.saved', {name}),
          tone: 'success',
        });
      },
    });
  }

  function confirmRelocation(
    relocation: Relocation,
    acceptedChanges: readonly RelocationChange[],
  ): void {
    saveState(applyRelocation(relocation, acceptedChanges));
  }

  function startRelocation(location: NamedLocation): void {
    const profiles = JSON.parse(
      profilesFlag.value ?? '[]',
    ) as LocationState['profiles'];
    if (calculation === null) {
      saveState({
        calculation: {...suggestCalculationSettings(location), location},
        iqamaOffsets,
        profiles,
      });
      return;
    }
    const relocation = planRelocation(
      {calculation, iqamaOffsets, profiles},
      location,
    );
    if (relocation.offeredChanges.length === 0) {
      confirmRelocation(relocation, []);
    } else {
      setPendingRelocation(relocation);
    }
  }

  return {
    pendingRelocation,
    startRelocation,
    confirmRelocation,
    cancelRelocation: () => setPendingRelocation(null),
  };
}
