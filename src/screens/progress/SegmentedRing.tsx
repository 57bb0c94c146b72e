import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {Box} from '../../components';
import {useTheme} from '../../theme';

interface SegmentedRingProps {
  /** Clockwise from the top. A true segment is drawn thick. */
  segments: readonly boolean[];
  size: number;
  children?: ReactNode;
}

// In the units of the 36 × 36 view box, whose origin is its centre.
const RADIUS = 16;
const STROKE_WIDTH = 3.5;
const GAP_TURNS = 0.028;

function getPoint(turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${RADIUS * Math.sin(angle)} ${-RADIUS * Math.cos(angle)}`;
}

function createSegmentPath(index: number, segmentCount: number): string {
  const start = getPoint(index / segmentCount + GAP_TURNS);
  const end = getPoint((index + 1) / segmentCount - GAP_TURNS);
  return `M${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}`;
}

/** Becomes a filled disc when every segment is true. */
export function SegmentedRing({
  segments,
  size,
  children,
}: SegmentedRingProps): ReactNode {
  const {colors} = useTheme();
  const path = segments
    .map((isFilled, index) =>
      isFilled ? createSegmentPath(index, segments.length) : '',
    )
    .join('');
  return (
    <Box width={size} height={size} alignItems="center" justifyContent="center">
      <Box position="absolute">
        <Svg width={size} height={size} viewBox="-18 -18 36 36" fill="none">
          {segments.every(Boolean) ? (
            <Circle r={RADIUS + STROKE_WIDTH / 2} fill={colors.primary} />
          ) : (
            <>
              <Circle r={RADIUS} stroke={colors.border} strokeWidth={1.25} />
              <Path
                d={path}
                stroke={colors.primary}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
              />
            </>
          )}
        </Svg>
      </Box>
      {children}
    </Box>
  );
}
