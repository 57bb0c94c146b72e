import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {type ColorName, MIN_TOUCH_SIZE} from '../theme';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'textMuted',
  isDirectional,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <PressableBox
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      width={MIN_TOUCH_SIZE}
      height={MIN_TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill">
      <Icon icon={icon} color={color} size={22} isDirectional={isDirectional} />
    </PressableBox>
  );
}
