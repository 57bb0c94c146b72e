import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Box,
  IconButton,
  LightStatusBar,
  SkyScene,
  Text,
} from '../../components';

const WINDOW_HEIGHT_RATIO = 0.26;

export function PaywallHeader(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Box
      minHeight={Math.round(height * WINDOW_HEIGHT_RATIO)}
      overflow="hidden"
      borderBottomStartRadius="sheet"
      borderBottomEndRadius="sheet"
      style={{paddingTop: insets.top}}>
      <LightStatusBar />
      <SkyScene phase="dusk" arcFraction={0.28} />
      <Box paddingHorizontal="sm">
        <IconButton
          icon={X}
          color="onSky"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
        />
      </Box>
      <Box paddingHorizontal="gutter" paddingBottom="lg">
        <Text role="heading" variant="title" color="onSky">
          {t('subscription.paywallTitle')}
        </Text>
      </Box>
    </Box>
  );
}
