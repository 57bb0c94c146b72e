import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MIN_TOUCH_SIZE, MOTION_DURATION_MS, useTheme} from '../theme';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {Text} from './Text';

interface ToggleChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Drawn above the label. */
  icon?: LucideIcon;
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

/** Grows to share a row with its siblings. */
export function ToggleChip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  accessibilityLabel = label,
}: ToggleChipProps): ReactNode {
  const {colors, borderRadii} = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const borderColor = isSelected ? colors.primary : colors.border;
  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, {
      duration: MOTION_DURATION_MS,
    }),
  }));
  const foreground = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <PressableBox
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      flexGrow={1}
      flexShrink={1}
      minWidth={MIN_TOUCH_SIZE}>
      <Animated.View
        style={[
          styles.chip,
          {borderColor, borderRadius: borderRadii.control},
          animatedStyle,
        ]}>
        {icon && <Icon icon={icon} color={foreground} size={22} />}
        <Text variant="small" color={foreground} align="center">
          {label}
        </Text>
      </Animated.View>
    </PressableBox>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderWidth: 1,
  },
});
