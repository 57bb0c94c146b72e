import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mosque from 'lucide-react-native/icons/mosque';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Action,
  GradientCard,
  Icon,
  Pill,
  Row,
  Text,
} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {NamedLocation} from '../../../model/location/namedLocation';
import {useIsNarrowLayout} from '../../../theme';

interface SearchCenterCardProps {
  /** Null while the device's position is pending. */
  center: NamedLocation | null;
  nearDeviceAction: Action;
  chooseLocationAction: Action;
}

export function SearchCenterCard({
  center,
  nearDeviceAction,
  chooseLocationAction,
}: SearchCenterCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <GradientCard padding="lg" paddingBottom="sm" gap="xs">
      <Row gap="md" justifyContent="space-between">
        <Text role="heading" variant="subtitle" color="onSky">
          {center
            ? formatter.formatLocationName(center)
            : t('location.locating')}
        </Text>
        <Icon icon={Mosque} color="goldSoft" size={28} strokeWidth={1.5} />
      </Row>
      <Row flexWrap="wrap" columnGap="sm">
        <Pill
          {...nearDeviceAction}
          tone="sky"
          icon={isNarrow ? undefined : LocateFixed}
        />
        <Pill
          {...chooseLocationAction}
          tone="sky"
          icon={isNarrow ? undefined : Search}
        />
      </Row>
    </GradientCard>
  );
}
