import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useLinkOpener} from '../../../hooks/useLinkOpener';
import type {PositionFailure} from '../../../model/location/position';

interface PositionFailureBannerProps {
  failure: PositionFailure;
}

export function PositionFailureBanner({
  failure,
}: PositionFailureBannerProps): ReactNode {
  const {t} = useTranslation();
  const {openAppSettings} = useLinkOpener();
  return (
    <Banner
      icon={MapPinOff}
      title={t(`location.failure.${failure}.title`)}
      message={t(`location.failure.${failure}.message`)}
      actions={
        failure === 'denied'
          ? [{label: t('common.openSettings'), onPress: openAppSettings}]
          : []
      }
    />
  );
}
