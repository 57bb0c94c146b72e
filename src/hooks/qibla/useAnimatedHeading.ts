import {useEffect} from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type {GuidanceStore} from './useGuidanceStore';

// Critically damped, so it filters sensor noise without overshoot.
const SPRING_CONFIG = {mass: 1, stiffness: 196, damping: 28};

/** The unwrapped true heading in degrees, animated on the UI thread. */
export function useAnimatedHeading(store: GuidanceStore): SharedValue<number> {
  const heading = useSharedValue(0);
  useEffect(
    () =>
      store.subscribe((guidance, previous) => {
        if (guidance !== null) {
          const degrees = guidance.unwrappedHeadingDegrees;
          heading.set(
            previous === null ? degrees : withSpring(degrees, SPRING_CONFIG),
          );
        }
      }),
    [heading, store],
  );
  return heading;
}
