import {type RouteProp, useRoute} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Navigation from 'lucide-react-native/icons/navigation';
import Ruler from 'lucide-react-native/icons/ruler';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Button, Card, Icon, Row, Screen, Text} from '../../../components';
import {useMapLinks} from '../../../hooks/travel/useMapLinks';
import {useFormatter} from '../../../hooks/useFormatter';
import type {NearbyMosque} from '../../../model/travel/mosques';
import {EstimateNotice} from '../EstimateNotice';
import {formatMosqueName} from './formatting';
import {MosqueMap} from './MosqueMap';

export interface MosqueDetailParams {
  mosque: NearbyMosque;
}

interface MeasurementCardProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

export function MosqueDetailScreen(): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {openDirections, openPin} = useMapLinks();
  const {mosque} =
    useRoute<RouteProp<{MosqueDetail: MosqueDetailParams}>>().params;
  const name = formatMosqueName(mosque, formatter);
  return (
    <Screen
      title={name}
      footer={
        <>
          <Button
            label={t('travel.mosque.directions')}
            icon={Navigation}
            onPress={() => openDirections(mosque)}
          />
          <Button
            label={t('travel.mosque.openInMaps')}
            icon={MapPinned}
            variant="secondary"
            onPress={() => openPin(mosque, name)}
          />
        </>
      }>
      <MosqueMap coordinates={mosque} name={name} />
      <Box flexDirection="row" flexWrap="wrap" gap="md">
        <MeasurementCard
          icon={Ruler}
          label={t('travel.mosque.distance')}
          value={formatter.formatDistance(mosque.distanceKm)}
        />
        <MeasurementCard
          icon={Car}
          label={t('travel.mosque.driveTime')}
          value={t('travel.mosque.approximateDuration', {
            duration: formatter.formatDuration(mosque.driveMinutes),
          })}
        />
      </Box>
      <EstimateNotice />
    </Screen>
  );
}

function MeasurementCard({
  icon,
  label,
  value,
}: MeasurementCardProps): ReactNode {
  return (
    <Card accessible flexGrow={1} minWidth="45%" gap="xs">
      <Row gap="sm">
        <Icon icon={icon} size={16} />
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Row>
      <Text variant="heading">{value}</Text>
    </Card>
  );
}
