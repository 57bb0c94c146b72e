import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {SKY_LIGHTS, SKY_PALETTES, useTheme} from '../theme';
import {GradientFill} from './GradientFill';

interface SkySceneProps {
  phase: keyof typeof SKY_PALETTES;
  /** Position of the sun or moon on its arc, from 0 (rising) to 1 (setting). */
  arcFraction: number;
}

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 290;
/** The horizon's glow starts below the header's last line of text, which needs a contrast of 4.5. */
const GRADIENT_OFFSETS = [0, 0.68, 0.95];
/** The arc stays on the mosque's side of the scene, clear of the header's text. */
const ARC = {startX: 232, width: 124, horizonY: 204, height: 78};
const STARS = [
  {cx: 214, cy: 104, r: 1.5},
  {cx: 232, cy: 150, r: 1},
  {cx: 258, cy: 104, r: 1},
  {cx: 352, cy: 122, r: 1.5},
  {cx: 378, cy: 160, r: 1},
  {cx: 176, cy: 30, r: 1},
  {cx: 300, cy: 28, r: 1.5},
  {cx: 120, cy: 44, r: 1},
];
const WINDOW_X_POSITIONS = [291, 307, 323];

/** The sky and mosque artwork. Fills its parent, behind the parent's other children. */
export function SkyScene({phase, arcFraction}: SkySceneProps): ReactNode {
  const {direction} = useTheme();
  const {stops, ground} = SKY_PALETTES[phase];
  const isSunUp =
    phase === 'morning' || phase === 'midday' || phase === 'afternoon';
  const x = ARC.startX + ARC.width * arcFraction;
  const y =
    ARC.horizonY -
    ARC.height * Math.sqrt(Math.abs(Math.sin(Math.PI * arcFraction)));
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.sky,
        {backgroundColor: stops[1]},
        direction === 'rtl' && styles.mirrored,
      ]}>
      <GradientFill
        colors={stops}
        offsets={GRADIENT_OFFSETS}
        orientation="vertical"
      />
      <View style={styles.scene}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
          {!isSunUp &&
            STARS.map(star => (
              <Circle
                key={star.cx}
                {...star}
                fill={SKY_LIGHTS.star}
                opacity={0.7}
              />
            ))}
          {isSunUp ? (
            <G fill={SKY_LIGHTS.sun}>
              <Circle cx={x} cy={y} r={44} opacity={0.07} />
              <Circle cx={x} cy={y} r={30} opacity={0.13} />
              <Circle cx={x} cy={y} r={17} />
            </G>
          ) : (
            <Path
              d={`M${x} ${y - 17}a17 17 0 1 0 15 26 14 14 0 0 1-15-26z`}
              fill={SKY_LIGHTS.moon}
            />
          )}
          <G fill={ground}>
            <Path
              d="M0 206c70-20 130 22 210 26s120-18 180-12v70H0z"
              opacity={0.4}
            />
            <Path d="M284 214c-9-22 14-32 28-46 14 14 37 24 28 46z" />
            <Path d="M311.2 158h1.6v12h-1.6zM278 213h68v48h-68zM256 232c-3-9 6-13 11-19 5 6 14 10 11 19v28h-22zM356 260v-66h-3v-4h4v-20l5-17 5 17v20h4v4h-3v66zM346 234h12v26h-12z" />
            <Path d="M0 250c80-20 150 6 230 2s110-8 160-4v42H0z" />
          </G>
          {WINDOW_X_POSITIONS.map(windowX => (
            <Path
              key={windowX}
              d={`M${windowX} 246v-12c0-4 3-6 5-8 2 2 5 4 5 8v12z`}
              fill={SKY_LIGHTS.window}
              opacity={isSunUp ? 0.45 : 0.9}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {overflow: 'hidden'},
  mirrored: {transform: [{scaleX: -1}]},
  scene: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
  },
});
