import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Circle, Line, Path} from 'react-native-svg';
import {useStore} from 'zustand';
import {Box} from '../../components';
import {useAnimatedHeading} from '../../hooks/qibla/useAnimatedHeading';
import type {GuidanceStore} from '../../hooks/qibla/useGuidanceStore';
import {useTheme} from '../../theme';
import {CompassRose} from './CompassRose';
import {DialLayer, MARKER_SIZE, RIM_RADIUS, VIEW_BOX_SIZE} from './DialLayer';
import {KaabaMarker} from './KaabaMarker';

interface CompassDialProps {
  store: GuidanceStore;
  bearingDegrees: number;
}

interface QiblaPointerProps {
  heading: SharedValue<number>;
  bearingDegrees: number;
  markerSize: number;
}

const MIN_DIAL_POINTS = 220;
const MAX_DIAL_POINTS = 400;
/** The height of the title bar, the calibration banner and the prompt above the dial. */
const RESERVED_HEIGHT_POINTS = 290;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function useDialSize(): number {
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const {spacing} = useTheme();
  const availableSize = Math.min(
    width - 2 * spacing.lg,
    height - top - bottom - RESERVED_HEIGHT_POINTS,
  );
  return Math.min(Math.max(availableSize, MIN_DIAL_POINTS), MAX_DIAL_POINTS);
}

/** The needle points to the top of the phone, and the rose and the marker rotate around it. */
export function CompassDial({
  store,
  bearingDegrees,
}: CompassDialProps): ReactNode {
  const size = useDialSize();
  const scale = size / VIEW_BOX_SIZE;
  const hasReading = useStore(store, guidance => guidance !== null);
  const isAligned = useStore(store, guidance => guidance?.isAligned ?? false);
  const heading = useAnimatedHeading(store);
  const roseStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${-heading.get()}deg`}],
  }));
  return (
    <Box width={size} height={size} alignSelf="center" overflow="hidden">
      <DialFace isAligned={isAligned} />
      {hasReading && (
        <>
          <Animated.View style={[StyleSheet.absoluteFill, roseStyle]}>
            <CompassRose scale={scale} />
          </Animated.View>
          <QiblaPointer
            heading={heading}
            bearingDegrees={bearingDegrees}
            markerSize={MARKER_SIZE * scale}
          />
        </>
      )}
      <HeadingNeedle isAligned={isAligned} />
    </Box>
  );
}

function DialFace({isAligned}: {isAligned: boolean}): ReactNode {
  const {colors} = useTheme();
  return (
    <DialLayer>
      <Circle
        r={RIM_RADIUS}
        fill={colors.surface}
        stroke={isAligned ? colors.primary : colors.border}
        strokeWidth={isAligned ? 5 : 1.5}
      />
      <Circle r={80} fill={isAligned ? colors.primary : colors.surfaceTint} />
    </DialLayer>
  );
}

function HeadingNeedle({isAligned}: {isAligned: boolean}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const color = isAligned ? colors.onPrimary : colors.primary;
  return (
    <DialLayer accessibilityLabel={t('qibla.needle')}>
      <Path
        d="M0 -68L16 18L0 10L-16 18Z"
        fill={color}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle r={4.5} fill={isAligned ? colors.primary : colors.surface} />
    </DialLayer>
  );
}

/** The marker, its line from the centre, and the arc of the remaining turn. */
function QiblaPointer({
  heading,
  bearingDegrees,
  markerSize,
}: QiblaPointerProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const armStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${bearingDegrees - heading.get()}deg`}],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${heading.get() - bearingDegrees}deg`}],
  }));
  const arcProps = useAnimatedProps(() => {
    const radians = ((bearingDegrees - heading.get()) * Math.PI) / 180;
    const x = RIM_RADIUS * Math.sin(radians);
    const y = -RIM_RADIUS * Math.cos(radians);
    const sweepFlag = x > 0 ? 1 : 0;
    return {
      d: `M0 ${-RIM_RADIUS}A${RIM_RADIUS} ${RIM_RADIUS} 0 0 ${sweepFlag} ${x.toFixed(2)} ${y.toFixed(2)}`,
    };
  });
  return (
    <>
      <DialLayer>
        <AnimatedPath
          animatedProps={arcProps}
          stroke={colors.gold}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </DialLayer>
      <Animated.View style={[StyleSheet.absoluteFill, styles.arm, armStyle]}>
        <DialLayer>
          <Line
            y2={-RIM_RADIUS}
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
        </DialLayer>
        <Animated.View
          accessible
          role="img"
          aria-label={t('qibla.marker')}
          style={uprightStyle}>
          <KaabaMarker size={markerSize} />
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({arm: {alignItems: 'center'}});
