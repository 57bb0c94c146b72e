import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {MS_PER_MINUTE} from '../model/calendar/duration';

function floorToInterval(instant: Date, intervalMs: number): number {
  return Math.floor(instant.getTime() / intervalMs) * intervalMs;
}

/**
 * Returns the current time floored to `intervalMs`, and re-renders at each boundary.
 * Prayer times are whole minutes, so the default interval changes exactly on them.
 * No timer runs while the screen is hidden or the app is in the background.
 */
export function useNow(intervalMs: number = MS_PER_MINUTE): Date {
  const {clock} = useServices();
  const [timestamp, setTimestamp] = useState(() =>
    floorToInterval(clock.getNow(), intervalMs),
  );

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function updateTimestamp(): void {
        const now = clock.getNow();
        setTimestamp(floorToInterval(now, intervalMs));
        timer = setTimeout(
          updateTimestamp,
          intervalMs - (now.getTime() % intervalMs),
        );
      }
      updateTimestamp();
      const subscription = AppState.addEventListener('change', state => {
        clearTimeout(timer);
        if (state !== 'background') {
          updateTimestamp();
        }
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, [clock, intervalMs]),
  );

  return useMemo(() => new Date(timestamp), [timestamp]);
}
