import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Action,
  Banner,
  Box,
  Button,
  Footnote,
  StatusMessage,
} from '../../components';
import type {QiblaOrigin} from '../../hooks/qibla/useQiblaOrigin';
import {useLinkOpener} from '../../hooks/useLinkOpener';

export interface OriginProps {
  origin: QiblaOrigin;
}

interface PositionRequestCardProps extends OriginProps {
  /** Omitted when the saved location is too close to the Kaaba to give a bearing. */
  onConfirmSavedLocation?: () => void;
}

function useLocateAction(origin: QiblaOrigin): Action {
  const {t} = useTranslation();
  return {
    label: t(origin.isDeviceFix ? 'qibla.locateAgain' : 'qibla.locate'),
    isLoading: origin.isLocating,
    onPress: origin.requestLocation,
  };
}

export function PositionRequestCard({
  origin,
  onConfirmSavedLocation,
}: PositionRequestCardProps): ReactNode {
  const {t} = useTranslation();
  const actions = [useLocateAction(origin)];
  if (onConfirmSavedLocation) {
    actions.push({
      label: t('qibla.inMakkah.useSaved'),
      onPress: onConfirmSavedLocation,
    });
  }
  return (
    <StatusMessage
      icon={LocateFixed}
      skyPhase="afternoon"
      title={t('qibla.inMakkah.title')}
      message={t('qibla.inMakkah.message')}
      actions={actions}
    />
  );
}

export function AtKaabaCard({origin}: OriginProps): ReactNode {
  const {t} = useTranslation();
  const locateAction = useLocateAction(origin);
  return (
    <StatusMessage
      icon={MapPinCheck}
      skyPhase="dawn"
      title={t('qibla.atKaaba.title')}
      message={t('qibla.atKaaba.message')}
      actions={[{...locateAction, variant: 'secondary'}]}
    />
  );
}

/** States where a bearing near the Kaaba is measured from. */
export function OriginNotice({origin}: OriginProps): ReactNode {
  const {t} = useTranslation();
  const locateAction = useLocateAction(origin);
  return (
    <Box>
      <Footnote
        text={t(origin.isDeviceFix ? 'qibla.fromDevice' : 'qibla.fromSaved')}
      />
      <Button {...locateAction} variant="link" icon={LocateFixed} isCompact />
    </Box>
  );
}

/** Unlike the location picker's banner, it does not suggest a city, which is too coarse here. */
export function FixFailureBanner({origin: {failure}}: OriginProps): ReactNode {
  const {t} = useTranslation();
  const {openAppSettings} = useLinkOpener();
  return (
    failure !== null && (
      <Banner
        icon={MapPinOff}
        title={t(`location.failure.${failure}.title`)}
        message={t(`qibla.fixFailure.${failure}`)}
        actions={
          failure === 'denied'
            ? [{label: t('common.openSettings'), onPress: openAppSettings}]
            : []
        }
      />
    )
  );
}
