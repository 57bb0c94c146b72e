import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Action} from './action';
import {ActionList} from './ActionList';
import {Box} from './Box';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tone';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  actions?: readonly Action[];
}

/** The card for an empty, error, offline, denied or locked state. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'positive',
  actions,
}: StatusMessageProps): ReactNode {
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <Card alignItems="center" gap="lg" padding="xl">
      <Box padding="md">
        <Box
          style={StyleSheet.absoluteFill}
          borderRadius="pill"
          backgroundColor={background}
          opacity={0.45}
        />
        <Box padding="lg" borderRadius="pill" backgroundColor={background}>
          <Icon icon={icon} color={foreground} size={32} strokeWidth={1.6} />
        </Box>
      </Box>
      <Box gap="xs" alignSelf="stretch">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Box>
      {actions && <ActionList actions={actions} />}
    </Card>
  );
}
