import {useNavigation} from '@react-navigation/native';
import Mosque from 'lucide-react-native/icons/mosque';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListGroup, ListRow, Section} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLinkOpener} from '../../../hooks/useLinkOpener';
import type {NearbyMosque} from '../../../model/travel/mosques';
import {formatMosqueName} from './formatting';

interface MosqueRowsProps {
  mosques: readonly NearbyMosque[];
}

const ATTRIBUTION_URL = 'https://www.openstreetmap.org/copyright';

export function MosqueRows({mosques}: MosqueRowsProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {openUrl} = useLinkOpener();
  return (
    <>
      <Section
        title={t('travel.roadTrip.listTitle')}
        footnote={t('travel.roadTrip.listFootnote')}>
        <ListGroup>
          {mosques.map((mosque, index) => (
            <ListRow
              key={index}
              icon={Mosque}
              title={formatMosqueName(mosque, formatter)}
              subtitle={t('travel.roadTrip.rowSummary', {
                distance: formatter.formatDistance(mosque.distanceKm),
                duration: formatter.formatDuration(mosque.driveMinutes),
              })}
              onPress={() => navigation.navigate('MosqueDetail', {mosque})}
            />
          ))}
        </ListGroup>
      </Section>
      <Button
        label={t('travel.roadTrip.attribution')}
        variant="muted"
        isCompact
        onPress={() => openUrl(ATTRIBUTION_URL)}
      />
    </>
  );
}
