import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {MIN_TOUCH_SIZE} from '../theme';
import type {Action} from './action';
import {Box} from './Box';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {Row} from './Row';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tone';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  actions?: readonly Pick<Action, 'label' | 'onPress'>[];
}

/** An inline notice with optional next actions. */
export function Banner({
  icon,
  title,
  message,
  tone = 'attention',
  actions = [],
}: BannerProps): ReactNode {
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <Row
      aria-live="polite"
      alignItems="flex-start"
      gap="md"
      paddingHorizontal="lg"
      paddingTop="lg"
      paddingBottom={actions.length > 0 ? 'sm' : 'lg'}
      borderRadius="card"
      backgroundColor={background}>
      <Icon icon={icon} color={foreground} size={22} />
      <Box flex={1} gap="xxs">
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <Row flexWrap="wrap" columnGap="sm" marginTop="xs">
            {actions.map(({label, onPress}) => (
              <PressableBox
                key={label}
                aria-label={label}
                onPress={() => onPress()}
                minHeight={MIN_TOUCH_SIZE}
                maxWidth="100%"
                justifyContent="center">
                <Box
                  minHeight={32}
                  justifyContent="center"
                  paddingHorizontal="md"
                  borderRadius="card"
                  borderWidth={1}
                  borderColor={foreground}>
                  <Text variant="small" color={foreground}>
                    {label}
                  </Text>
                </Box>
              </PressableBox>
            ))}
          </Row>
        )}
      </Box>
    </Row>
  );
}
