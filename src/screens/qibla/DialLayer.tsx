import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

interface DialLayerProps {
  /** Without it, screen readers skip the layer. */
  accessibilityLabel?: string;
  children: ReactNode;
}

export const VIEW_BOX_SIZE = 340;
export const MARKER_SIZE = 46;
/** The marker's centre lies on the rim, and its edge touches the view box. */
export const RIM_RADIUS = (VIEW_BOX_SIZE - MARKER_SIZE) / 2;

const VIEW_BOX = [-0.5, -0.5, 1, 1]
  .map(ratio => ratio * VIEW_BOX_SIZE)
  .join(' ');

/** Fills the dial with an SVG whose origin is the dial's centre. SVG never mirrors with the layout. */
export function DialLayer({
  accessibilityLabel,
  children,
}: DialLayerProps): ReactNode {
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={!isLabelled}
      style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} fill="none">
        {children}
      </Svg>
    </View>
  );
}
