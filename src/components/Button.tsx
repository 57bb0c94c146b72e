import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {MIN_TOUCH_SIZE, useTheme} from '../theme';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {Text} from './Text';
import {type ColorPair, TONE_COLORS} from './tone';

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'link' | 'muted';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

const VARIANT_COLORS: Record<ButtonVariant, ColorPair> = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: TONE_COLORS.positive,
  danger: TONE_COLORS.danger,
  link: {background: 'transparent', foreground: 'primary'},
  muted: {background: 'transparent', foreground: 'textMuted'},
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <PressableBox
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="sm"
      minHeight={isCompact ? MIN_TOUCH_SIZE : 52}
      minWidth={64}
      paddingHorizontal="lg"
      paddingVertical="sm"
      borderRadius="control"
      backgroundColor={background}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon icon={icon} color={foreground} size={isCompact ? 17 : 20} />
      )}
      <Text
        variant={isCompact ? 'small' : 'strong'}
        color={foreground}
        align="center">
        {label}
      </Text>
    </PressableBox>
  );
}
