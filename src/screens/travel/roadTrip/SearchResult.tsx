import MapPinSearch from 'lucide-react-native/icons/map-pin-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Action,
  Banner,
  Section,
  SkeletonList,
  StatusMessage,
} from '../../../components';
import type {MosqueSearchResult} from '../../../hooks/travel/useMosqueSearch';
import {useDeviceTimeZone} from '../../../hooks/useDeviceTimeZone';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatFetchTime} from './formatting';
import {MosqueRows} from './MosqueRows';

interface SearchResultProps {
  result: MosqueSearchResult;
  mapsAction: Action;
  onRetry: () => void;
}

export function SearchResult({
  result: {status, list},
  mapsAction,
  onRetry,
}: SearchResultProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const timeZone = useDeviceTimeZone();
  const retryAction = {label: t('common.retry'), onPress: onRetry};

  if (status === 'found') {
    return list.mosques.length > 0 ? (
      <MosqueRows mosques={list.mosques} />
    ) : (
      <StatusMessage
        icon={MapPinSearch}
        title={t('travel.roadTrip.emptyTitle')}
        message={t('travel.roadTrip.emptyMessage')}
        actions={[mapsAction]}
      />
    );
  }
  if (status === 'unreachable') {
    return list ? (
      <>
        <Banner
          icon={WifiOff}
          title={t('travel.roadTrip.offlineTitle')}
          message={t('travel.roadTrip.offlineWithCache', {
            name: formatter.formatLocationName(list.center),
            time: formatFetchTime(list, timeZone, formatter),
          })}
          actions={[retryAction]}
        />
        <MosqueRows mosques={list.mosques} />
      </>
    ) : (
      <StatusMessage
        icon={WifiOff}
        tone="attention"
        title={t('travel.roadTrip.offlineTitle')}
        message={t('travel.roadTrip.offlineWithoutCache')}
        actions={[retryAction, mapsAction]}
      />
    );
  }
  return (
    status !== 'initializing' && (
      <Section title={t('travel.roadTrip.listTitle')}>
        <SkeletonList rowCount={6} />
      </Section>
    )
  );
}
