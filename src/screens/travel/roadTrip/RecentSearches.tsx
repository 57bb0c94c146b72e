import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../../components';
import {useDeviceTimeZone} from '../../../hooks/useDeviceTimeZone';
import {useFormatter} from '../../../hooks/useFormatter';
import type {NamedLocation} from '../../../model/location/namedLocation';
import type {MosqueList} from '../../../model/travel/mosques';
import {formatFetchTime} from './formatting';

interface RecentSearchesProps {
  lists: readonly MosqueList[];
  onSelect: (center: NamedLocation) => void;
}

export function RecentSearches({
  lists,
  onSelect,
}: RecentSearchesProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const timeZone = useDeviceTimeZone();
  if (lists.length === 0) {
    return null;
  }
  return (
    <Section title={t('travel.roadTrip.recentSearches')}>
      <ListGroup>
        {lists.map((list, index) => (
          <ListRow
            key={index}
            icon={MapPin}
            title={formatter.formatLocationName(list.center)}
            subtitle={formatFetchTime(list, timeZone, formatter)}
            onPress={() => onSelect(list.center)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
