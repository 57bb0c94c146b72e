import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {useTheme} from '../theme';
import {Box} from './Box';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  children: ReactNode;
}

/** A gold ring for a GradientCard, with `children` at its centre. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Box width={size} height={size} alignItems="center" justifyContent="center">
      <Box aria-hidden style={StyleSheet.absoluteFill}>
        <CircularProgress
          size={size}
          width={strokeWidth}
          fill={fraction * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors.goldSoft}
          backgroundColor={colors.skyTrack}
        />
      </Box>
      {children}
    </Box>
  );
}
