import type {LucideIcon} from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, GradientCard, Icon, Row, Text} from '../../components';

interface AppTileProps {
  icon: LucideIcon;
  size: number;
  opacity: number;
}

/** Introduces the feature: apps that fade out on both sides of a shield. */
export function FocusHero(): ReactNode {
  const {t} = useTranslation();
  return (
    <GradientCard gap="lg" paddingVertical="xl">
      <Row aria-hidden justifyContent="center" gap="sm">
        <AppTile icon={Newspaper} size={16} opacity={0.4} />
        <AppTile icon={MessageCircle} size={24} opacity={0.75} />
        <Box padding="sm" borderRadius="pill" backgroundColor="skyTrack">
          <Box padding="md" borderRadius="pill" backgroundColor="goldSoft">
            <Icon icon={ShieldCheck} color="brand" size={34} />
          </Box>
        </Box>
        <AppTile icon={Clapperboard} size={24} opacity={0.75} />
        <AppTile icon={Gamepad2} size={16} opacity={0.4} />
      </Row>
      <Box gap="xs">
        <Text role="heading" variant="subtitle" color="onSky" align="center">
          {t('focus.intro.title')}
        </Text>
        <Text variant="small" color="onSky" align="center">
          {t('focus.intro.message')}
        </Text>
      </Box>
    </GradientCard>
  );
}

function AppTile({icon, size, opacity}: AppTileProps): ReactNode {
  return (
    <Box
      padding="sm"
      borderRadius="tile"
      backgroundColor="skyTrack"
      opacity={opacity}>
      <Icon icon={icon} color="onSky" size={size} />
    </Box>
  );
}
