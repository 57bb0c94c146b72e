import {type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface GradientFillProps {
  colors: readonly string[];
  /** One per colour, from 0 to 1. Evenly spaced by default. */
  offsets?: readonly number[];
  orientation: 'vertical' | 'diagonal';
}

/** Fills its parent, behind the parent's other children. */
export function GradientFill({
  colors,
  offsets,
  orientation,
}: GradientFillProps): ReactNode {
  const gradientId = useId();
  const end = orientation === 'vertical' ? {x2: 0, y2: 1} : {x2: 1, y2: 0.5};
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} {...end}>
            {colors.map((color, index) => (
              <Stop
                key={color}
                stopColor={color}
                offset={offsets?.[index] ?? index / (colors.length - 1)}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
