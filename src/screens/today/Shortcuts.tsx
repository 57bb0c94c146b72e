import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Card, Icon, PressableBox, Text} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  isLocked?: boolean;
  onPress: () => void;
}

export function Shortcuts(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPremium, openPremiumRoute} = usePremiumGate();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="md">
      <Shortcut
        icon={Compass}
        label={t('today.shortcuts.qibla')}
        onPress={() => navigation.navigate('Qibla')}
      />
      <Shortcut
        icon={Plane}
        label={t('today.shortcuts.travel')}
        isLocked={!hasPremium}
        onPress={() => openPremiumRoute('Travel')}
      />
      <Shortcut
        icon={MoonStar}
        label={t('today.shortcuts.ramadan')}
        onPress={() => navigation.navigate('Ramadan')}
      />
    </Box>
  );
}

function Shortcut({
  icon,
  label,
  isLocked = false,
  onPress,
}: ShortcutProps): ReactNode {
  const {t} = useTranslation();
  return (
    <PressableBox
      aria-label={isLocked ? t('common.lockedLabel', {name: label}) : label}
      onPress={onPress}
      flexGrow={1}
      minWidth="30%">
      <Card
        alignItems="center"
        gap="xs"
        paddingHorizontal="sm"
        paddingVertical="md">
        <Icon icon={icon} size={24} />
        <Text variant="small">{label}</Text>
        {isLocked && (
          <Box position="absolute" top={10} end={10}>
            <Icon icon={Lock} color="textMuted" size={12} />
          </Box>
        )}
      </Card>
    </PressableBox>
  );
}
