import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {MIN_TOUCH_SIZE} from '../theme';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {Row} from './Row';
import {Text} from './Text';
import {type ColorPair, type Tone, TONE_COLORS} from './tone';

type PillTone = Tone | 'sky' | 'gold';

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Makes the pill a button. Without it, the pill is a smaller badge. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

const PILL_COLORS: Record<PillTone, ColorPair> = {
  ...TONE_COLORS,
  sky: {background: 'skyScrim', foreground: 'onSky'},
  gold: {background: 'gold', foreground: 'onGold'},
};

export function Pill({
  label,
  tone = 'positive',
  icon,
  trailingIcon,
  onPress,
  accessibilityLabel = label,
}: PillProps): ReactNode {
  const {background, foreground} = PILL_COLORS[tone];
  const content = (
    <Row
      gap="sm"
      flexShrink={1}
      minHeight={onPress ? 32 : 24}
      paddingHorizontal="md"
      paddingVertical="xxs"
      borderRadius="card"
      backgroundColor={background}>
      {icon && <Icon icon={icon} color={foreground} size={15} />}
      <Text variant={onPress ? 'small' : 'micro'} color={foreground}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={foreground} size={14} />
      )}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <PressableBox
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      flexShrink={1}
      minHeight={MIN_TOUCH_SIZE}
      justifyContent="center">
      {content}
    </PressableBox>
  );
}
