import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Box,
  IconButton,
  LightStatusBar,
  Logo,
  Pill,
  Row,
  SkyScene,
  Text,
} from '../../components';
import {useSaveSettings} from '../../hooks/settings/useSaveSettings';
import {useConfiguration} from '../../hooks/useConfiguration';
import {getOtherLanguage} from '../../model/settings/settings';
import type {SkyState} from '../../model/sky/skyState';

export interface OnboardingHeaderProps {
  /** Null leaves only the title bar. */
  sky: SkyState | null;
  onBack?: () => void;
}

const SCENE_HEIGHT_POINTS = 200;
const MIN_WINDOW_HEIGHT_FOR_SCENE_POINTS = 640;

export function OnboardingHeader({
  sky,
  onBack,
}: OnboardingHeaderProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const otherLanguage = getOtherLanguage(useConfiguration().language);
  const settingsWrite = useSaveSettings();
  const hasScene =
    sky !== null && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_SCENE_POINTS;
  return (
    <Box
      backgroundColor="brand"
      overflow="hidden"
      borderBottomLeftRadius="sheet"
      borderBottomRightRadius="sheet"
      style={{paddingTop: insets.top}}>
      <LightStatusBar />
      {hasScene && <SkyScene {...sky} />}
      <Box minHeight={hasScene ? SCENE_HEIGHT_POINTS : 0}>
        <Row paddingStart="md" paddingEnd="gutter" paddingVertical="sm">
          {onBack ? (
            <IconButton
              icon={ChevronLeft}
              color="onSky"
              accessibilityLabel={t('common.back')}
              onPress={onBack}
              isDirectional
            />
          ) : (
            <Box paddingHorizontal="sm">
              <Logo size={28} />
            </Box>
          )}
          <Box flex={1}>
            <Text variant="heading" color="onSky">
              {t('common.appName')}
            </Text>
          </Box>
          <Pill
            tone="sky"
            label={t(`common.languageNames.${otherLanguage}`)}
            onPress={() => settingsWrite.mutate({language: otherLanguage})}
          />
        </Row>
      </Box>
    </Box>
  );
}
