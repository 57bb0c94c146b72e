import {useState} from 'react';
import type {NamedLocation} from '../../model/location/namedLocation';
import {suggestCalculationSettings} from '../../model/schedule';
import {
  applyRelocation,
  planRelocation,
  type Relocation,
  type RelocationChange,
} from '../../model/settings/relocation';
import {
  type LocationUpdate,
  saveLocation,
} from '../../services/settings/saveLocation';
import {showToast} from '../../stores/toastStore';
import {useConfiguration} from '../useConfiguration';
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
  const write = useWrite(saveLocation);
  const [pendingRelocation, setPendingRelocation] = useState<Relocation | null>(
    null,
  );

  function saveUpdate(update: LocationUpdate): void {
    const name = formatter.formatLocationName(update.calculation.location);
    write.mutate(update, {
      onSuccess: () => {
        setPendingRelocation(null);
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
    saveUpdate({
      calculation: applyRelocation(relocation, acceptedChanges),
      shouldClearIqama: acceptedChanges.includes('iqama'),
    });
  }

  function startRelocation(location: NamedLocation): void {
    if (calculation === null) {
      saveUpdate({
        calculation: {...suggestCalculationSettings(location), location},
        shouldClearIqama: false,
      });
      return;
    }
    const relocation = planRelocation(calculation, iqamaOffsets, location);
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
