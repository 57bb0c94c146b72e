import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {createStore, type StoreApi} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import {type Guidance, updateGuidance} from '../../model/qibla/guidance';
import type {QiblaTarget} from '../../model/qibla/qiblaTarget';
import {useIsInForeground} from './useIsInForeground';

/** Holds null until the first reading. */
export type GuidanceStore = StoreApi<Guidance | null>;

/**
 * Runs the compass while the screen is visible. Readings go to the returned store and do
 * not re-render the caller: each part of the screen selects the value that it shows.
 */
export function useGuidanceStore(target: QiblaTarget): GuidanceStore {
  const {clock, compass} = useServices();
  const isInForeground = useIsInForeground();
  const [store] = useState(() => createStore<Guidance | null>(() => null));

  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) {
        return undefined;
      }
      return compass.watchHeading(reading => {
        const timestampMs = clock.getNow().getTime();
        store.setState(previous =>
          updateGuidance(previous, {...reading, timestampMs}, target),
        );
      });
    }, [clock, compass, isInForeground, store, target]),
  );

  return store;
}
