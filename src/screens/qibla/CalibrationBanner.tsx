import InfinityIcon from 'lucide-react-native/icons/infinity';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Banner} from '../../components';
import type {GuidanceStore} from '../../hooks/qibla/useGuidanceStore';
import {useIsNarrowLayout} from '../../theme';

interface CalibrationBannerProps {
  store: GuidanceStore;
}

/** Where there is room, a usage hint occupies the banner's slot, so that the dial does not shift. */
export function CalibrationBanner({store}: CalibrationBannerProps): ReactNode {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isNeeded = useStore(
    store,
    guidance => guidance?.calibration.isNeeded ?? false,
  );
  const content = isNeeded ? 'calibration' : 'hint';
  return (
    (isNeeded || !isNarrow) && (
      <Banner
        icon={isNeeded ? InfinityIcon : Smartphone}
        tone={isNeeded ? 'attention' : 'positive'}
        title={t(`qibla.${content}.title`)}
        message={t(`qibla.${content}.message`)}
      />
    )
  );
}
