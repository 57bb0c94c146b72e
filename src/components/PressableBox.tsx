import {createBox} from '@shopify/restyle';
import {type ReactNode, useState} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type {Theme} from '../theme';
import type {BoxProps} from './Box';

type BasePressableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};
type PressableBoxProps = BoxProps &
  Omit<BasePressableProps, 'onPressIn' | 'onPressOut'>;

const ThemedPressable = createBox<Theme, BasePressableProps>(Pressable);

/** The base of every control: a Box with a role, a pressed state and a disabled state. */
export function PressableBox({style, ...props}: PressableBoxProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <ThemedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        isPressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.64},
  disabled: {opacity: 0.45},
});
