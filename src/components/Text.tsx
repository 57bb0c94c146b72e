import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import {
  type ColorName,
  getMaxFontScale,
  type TextVariant,
  useTheme,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...textProps
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        theme.textVariants[variant],
        {
          color: theme.colors[color],
          textAlign: align,
          writingDirection: theme.direction,
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Wraps inside a row instead of overflowing it.
  text: {flexShrink: 1},
});
