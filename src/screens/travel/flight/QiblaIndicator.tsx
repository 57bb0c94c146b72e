import Plane from 'lucide-react-native/icons/plane';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Box, Icon} from '../../../components';
import {toRadians} from '../../../model/geo/angle';
import {useTheme} from '../../../theme';

interface QiblaIndicatorProps {
  /** Degrees clockwise from the aircraft's nose. */
  relativeAngle: number;
}

const SIZE = 40;
const CENTER = SIZE / 2;
const MARKER_RADIUS = 4;
const RING_RADIUS = CENTER - MARKER_RADIUS - 1;

/** The aircraft from above, nose up, with the Qibla marked around it. It never mirrors. */
export function QiblaIndicator({
  relativeAngle,
}: QiblaIndicatorProps): ReactNode {
  const {colors} = useTheme();
  const radians = toRadians(relativeAngle);
  return (
    <Box aria-hidden alignItems="center" justifyContent="center">
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.primaryMuted}
        />
        <Circle
          cx={CENTER + RING_RADIUS * Math.sin(radians)}
          cy={CENTER - RING_RADIUS * Math.cos(radians)}
          r={MARKER_RADIUS}
          fill={colors.gold}
          stroke={colors.accent}
        />
      </Svg>
      <Box position="absolute" style={styles.aircraft}>
        <Icon icon={Plane} color="textMuted" size={16} />
      </Box>
    </Box>
  );
}

// The Plane icon points north-east.
const styles = StyleSheet.create({aircraft: {transform: [{rotate: '-45deg'}]}});
