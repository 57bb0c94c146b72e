import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  Banner,
  Box,
  Card,
  Icon,
  Skeleton,
  SkyScene,
  Text,
} from '../../../components';
import {useMapLoading} from '../../../hooks/travel/useMapLoading';
import type {Coordinates} from '../../../model/schedule';
import {useTheme} from '../../../theme';

interface MosqueMapProps {
  coordinates: Coordinates;
  name: string;
}

const MIN_HEIGHT_POINTS = 200;
/** The height of everything else on the screen, which stays in view because the map captures drags. */
const RESERVED_HEIGHT_POINTS = 420;
const ILLUSTRATION_ASPECT_RATIO = 1.7;

/** The Google map, or an illustration when it fails or the build has no Maps key. */
export function MosqueMap({coordinates, name}: MosqueMapProps): ReactNode {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {MapView, status, markLoaded, retryLoading} = useMapLoading();
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const height = Math.max(
    MIN_HEIGHT_POINTS,
    windowHeight - RESERVED_HEIGHT_POINTS * Math.max(1, fontScale),
  );

  if (MapView === null || status === 'failed') {
    return (
      <>
        <Card
          aspectRatio={ILLUSTRATION_ASPECT_RATIO}
          padding="none"
          overflow="hidden">
          <SkyScene phase={isDark ? 'dusk' : 'morning'} arcFraction={0.1} />
        </Card>
        {MapView !== null && (
          <Banner
            icon={MapPinOff}
            title={t('travel.mosque.mapFailedTitle')}
            actions={[{label: t('common.retry'), onPress: retryLoading}]}
          />
        )}
      </>
    );
  }
  return (
    <Card height={height} padding="none" overflow="hidden">
      <MapView
        coordinates={coordinates}
        markerTitle={name}
        markerColor={colors.primary}
        isDark={isDark}
        onLoad={markLoaded}
      />
      {status === 'loading' && (
        <Box
          backgroundColor="surfaceTint"
          justifyContent="center"
          style={StyleSheet.absoluteFill}>
          <Skeleton>
            <Box alignItems="center" paddingBottom="sm">
              <Icon
                icon={MapIcon}
                color="primary"
                size={40}
                strokeWidth={1.4}
              />
            </Box>
          </Skeleton>
          <Text color="textMuted" align="center">
            {t('travel.mosque.mapLoading')}
          </Text>
        </Box>
      )}
    </Card>
  );
}
