import Plane from 'lucide-react-native/icons/plane';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Box, Icon} from '../../../components';
import type {FlightPrayer} from '../../../model/flight';
import {spreadFractions} from '../../../model/travel/spreadFractions';
import {type ColorName, useIsNarrowLayout, useTheme} from '../../../theme';
import {PRAYER_ICONS} from '../../shared/prayerIcons';

interface RouteArcProps {
  prayers: readonly FlightPrayer[];
  durationMinutes: number;
  /** Null hides the aircraft. */
  flownFraction: number | null;
  /** Centred under the arc. */
  children: ReactNode;
}

interface ArcMarkerProps {
  /** From 0 at the origin to 1 at the destination. */
  fraction: number;
  size: number;
  color: ColorName;
  children?: ReactNode;
}

const VIEW_BOX_WIDTH = 300;
const ARC_HEIGHT = 62;
/** A parabola: the control point of a quadratic curve is twice as high as its apex. */
const ARC_PATH = `M0 ${ARC_HEIGHT + 1} q${VIEW_BOX_WIDTH / 2} ${-2 * ARC_HEIGHT} ${VIEW_BOX_WIDTH} 0`;
const ENDPOINT_SIZE = 10;
const ICON_MARKER_SIZE = 28;
/** The width of an icon marker, as a fraction of the arc on a 320-point screen. */
const MARKER_GAP_FRACTION = 0.12;

/** The arc is symmetric, so positioning its markers from `start` mirrors it in Arabic. */
export function RouteArc({
  prayers,
  durationMinutes,
  flownFraction,
  children,
}: RouteArcProps): ReactNode {
  const {colors} = useTheme();
  // In a narrow layout, `children` are too wide to fit between the markers.
  const paddingTop = useIsNarrowLayout() ? ARC_HEIGHT + ENDPOINT_SIZE : 0;
  const markers = [
    ...prayers.map(({prayer, minutesAfterTakeoff}) => ({
      prayer,
      fraction: minutesAfterTakeoff / durationMinutes,
    })),
    ...(flownFraction === null
      ? []
      : [{prayer: null, fraction: flownFraction}]),
  ].sort((first, second) => first.fraction - second.fraction);
  const fractions = spreadFractions(
    markers.map(({fraction}) => fraction),
    MARKER_GAP_FRACTION,
  );
  return (
    <Box
      minHeight={ARC_HEIGHT + ENDPOINT_SIZE}
      marginTop="lg"
      marginHorizontal="md"
      alignItems="center"
      justifyContent="flex-end"
      style={{paddingTop}}>
      <Box aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height={ARC_HEIGHT}
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${ARC_HEIGHT}`}
          preserveAspectRatio="none">
          <Path
            d={ARC_PATH}
            fill="none"
            stroke={colors.onSky}
            strokeOpacity={0.55}
            strokeWidth={1.5}
            strokeDasharray="3 6"
            strokeLinecap="round"
          />
        </Svg>
        <ArcMarker fraction={0} size={ENDPOINT_SIZE} color="onSky" />
        <ArcMarker fraction={1} size={ENDPOINT_SIZE} color="onSky" />
        {markers.map(({prayer}, index) => (
          <ArcMarker
            key={index}
            fraction={fractions[index] ?? 0}
            size={ICON_MARKER_SIZE}
            color={prayer ? 'goldSoft' : 'onSky'}>
            <Icon
              icon={prayer ? PRAYER_ICONS[prayer] : Plane}
              color="onGold"
              size={16}
              isDirectional={prayer === null}
            />
          </ArcMarker>
        ))}
      </Box>
      {children}
    </Box>
  );
}

function ArcMarker({
  fraction,
  size,
  color,
  children,
}: ArcMarkerProps): ReactNode {
  return (
    <Box
      position="absolute"
      top={ARC_HEIGHT * (2 * fraction - 1) ** 2 - size / 2}
      start={`${fraction * 100}%`}
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={color}
      style={{marginStart: -size / 2}}>
      {children}
    </Box>
  );
}
