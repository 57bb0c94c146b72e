import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS, useTheme} from '../theme';
import {Box} from './Box';

interface SwitchTrackProps {
  isOn: boolean;
  /** Uses the colours for a gradient card. */
  isOnSky?: boolean;
}

const THUMB_TRAVEL_POINTS = 20;

/** The picture of a switch. Its pressable parent carries the role and the state. */
export function SwitchTrack({
  isOn,
  isOnSky = false,
}: SwitchTrackProps): ReactNode {
  const {colors, direction} = useTheme();
  const onOffset =
    direction === 'rtl' ? -THUMB_TRAVEL_POINTS : THUMB_TRAVEL_POINTS;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? onOffset : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  const onColor = isOnSky ? 'skyPositive' : 'primary';
  return (
    <Box
      width={48}
      height={28}
      borderRadius="pill"
      backgroundColor={isOn ? onColor : 'outline'}>
      <Animated.View
        style={[
          styles.thumb,
          {backgroundColor: colors.switchThumb},
          thumbStyle,
        ]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  thumb: {width: 22, height: 22, margin: 3, borderRadius: 11},
});
