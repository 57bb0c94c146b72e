import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, useTheme} from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'primary',
  size = 20,
  strokeWidth = 1.8,
  isDirectional = false,
}: IconProps): ReactNode {
  const {colors, direction} = useTheme();
  return (
    <View
      aria-hidden
      style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
