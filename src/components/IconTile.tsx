import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Box} from './Box';
import {Icon} from './Icon';
import {type Tone, TONE_COLORS} from './tone';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

const ICON_SIZE_RATIO = 0.53;

export function IconTile({
  icon,
  tone = 'positive',
  size = 36,
}: IconTileProps): ReactNode {
  const {background, foreground} = TONE_COLORS[tone];
  return (
    <Box
      width={size}
      height={size}
      borderRadius="tile"
      backgroundColor={background}
      alignItems="center"
      justifyContent="center">
      <Icon
        icon={icon}
        color={foreground}
        size={Math.round(size * ICON_SIZE_RATIO)}
      />
    </Box>
  );
}
