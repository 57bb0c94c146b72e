import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS, useTheme} from '../theme';
import {Box} from './Box';
import {Icon} from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  /** Draws the empty circle dashed, for something that is not due yet. */
  isDashed?: boolean;
}

const SIZE_POINTS = 28;

export function CheckMark({
  isChecked,
  isDashed = false,
}: CheckMarkProps): ReactNode {
  const {colors} = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, {duration: MOTION_DURATION_MS}),
    transform: [
      {scale: withTiming(isChecked ? 1 : 0.6, {duration: MOTION_DURATION_MS})},
    ],
  }));
  return (
    <Box width={SIZE_POINTS} height={SIZE_POINTS}>
      <Box
        style={styles.circle}
        borderWidth={1.25}
        borderColor="outline"
        borderStyle={isDashed ? 'dashed' : 'solid'}
        opacity={isDashed ? 0.6 : 1}
      />
      <Animated.View
        style={[styles.circle, {backgroundColor: colors.primary}, fillStyle]}>
        <Icon icon={Check} color="onPrimary" size={16} strokeWidth={2.6} />
      </Animated.View>
    </Box>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    width: SIZE_POINTS,
    height: SIZE_POINTS,
    borderRadius: SIZE_POINTS / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
