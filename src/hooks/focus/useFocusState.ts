import {useMemo} from 'react';
import {type FocusState, getFocusState} from '../../model/focus';
import type {PrayerKey} from '../../model/logging/prayerLog';
import {listEndedWindows} from '../../services/db/queries/focus';
import {endFocusWindows} from '../../services/focus/focusOperations';
import {useSynchronizationStore} from '../../stores/synchronizationStore';
import {useConfiguration} from '../useConfiguration';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useNow} from '../useNow';
import {useWrite, type Write} from '../useWrite';
import {useFocusAccess} from './useFocusAccess';

/** Undefined while an input that decides the status is loading. */
export function useFocusState(): FocusState | undefined {
  const configuration = useConfiguration();
  const now = useNow();
  const isEnabled = configuration.focusConfig.enabled;
  const {data: access = null, isPending, isError} = useFocusAccess();
  const endedWindows = useDatabaseQuery(
    ['endedFocusWindows'],
    listEndedWindows,
  );
  const hasFailed =
    useSynchronizationStore(state => state.hasFocusFailed) || isError;
  const isLoading = isEnabled && (isPending || endedWindows === undefined);

  return useMemo(
    () =>
      isLoading
        ? undefined
        : getFocusState(now, {
            ...configuration,
            access,
            endedWindows: endedWindows ?? [],
            hasFailed,
          }),
    [isLoading, now, configuration, access, endedWindows, hasFailed],
  );
}

export function useEndFocusWindows(): Write<readonly PrayerKey[]> {
  return useWrite(endFocusWindows);
}
