import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../theme';
import type {Action} from './action';
import {ActionList} from './ActionList';
import {Box} from './Box';
import {Card} from './Card';
import {Icon} from './Icon';
import {SkyScene} from './SkyScene';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tone';

export interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Adds the sky artwork to a card that is alone on its screen. A narrow layout omits it. */
  skyPhase?: ComponentProps<typeof SkyScene>['phase'];
  actions?: readonly Action[];
}

const ARTWORK_ASPECT_RATIO = 1.6;
/** Half the icon's outer diameter, which centres it on the artwork's lower edge. */
const ICON_OVERLAP_POINTS = 44;

/** The card for an empty, error, offline, denied or locked state. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'positive',
  skyPhase,
  actions,
}: StatusMessageProps): ReactNode {
  const {background, foreground} = TONE_COLORS[tone];
  const hasArtwork = !useIsNarrowLayout() && skyPhase !== undefined;
  return (
    <Card padding="none" overflow="hidden">
      {hasArtwork && (
        <Box style={styles.artwork}>
          <SkyScene phase={skyPhase} arcFraction={0.16} />
        </Box>
      )}
      <Box
        alignItems="center"
        gap="lg"
        padding="xl"
        paddingTop={hasArtwork ? 'none' : 'xl'}>
        <Box padding="md">
          <Box
            style={StyleSheet.absoluteFill}
            borderRadius="pill"
            backgroundColor={hasArtwork ? 'surface' : background}
            opacity={hasArtwork ? 1 : 0.45}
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
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: '100%',
    aspectRatio: ARTWORK_ASPECT_RATIO,
    marginBottom: -ICON_OVERLAP_POINTS,
  },
});
