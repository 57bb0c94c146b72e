import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme';
import {Box} from './Box';

interface LogoProps {
  size: number;
}

/** For a dark background. */
export function Logo({size}: LogoProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        <Path
          d="M22 84V50c0-18 14-26 26-38 12 12 26 20 26 38v34"
          stroke={colors.onSky}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={48} cy={54} r={10} stroke={colors.gold} strokeWidth={6} />
      </Svg>
    </Box>
  );
}
