import MapPinSearch from 'lucide-react-native/icons/map-pin-search';
import Mosque from 'lucide-react-native/icons/mosque';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, StatusMessage} from '../../../components';
import {useMapLinks} from '../../../hooks/travel/useMapLinks';
import type {MosqueSearch} from '../../../hooks/travel/useMosqueSearch';
import type {NamedLocation} from '../../../model/location/namedLocation';
import {getSearchCenter} from '../../../model/travel/mosques';
import {PositionFailureBanner} from '../../shared/location/PositionFailureBanner';
import {LocationSheet} from '../LocationSheet';
import {PaneLayout} from '../PaneLayout';
import {RecentSearches} from './RecentSearches';
import {SearchCenterCard} from './SearchCenterCard';
import {SearchResult} from './SearchResult';

interface RoadTripPaneProps {
  search: MosqueSearch;
}

export function RoadTripPane({search}: RoadTripPaneProps): ReactNode {
  const {t} = useTranslation();
  const {openMosqueSearch} = useMapLinks();
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);
  const {result, positionFailure} = search;
  const isLocating = result.status === 'locating';
  const isLoading = isLocating || result.status === 'searching';
  const hasMosques = Boolean(result.list?.mosques.length);
  const displayedCenter =
    result.list?.measuredFrom ?? result.list?.center ?? search.center;

  const nearDeviceAction = {
    label: t('travel.roadTrip.nearMe'),
    onPress: search.searchNearDevice,
  };
  const chooseLocationAction = {
    label: t('travel.roadTrip.choosePlace'),
    onPress: () => setIsChoosingLocation(true),
  };
  const mapsAction = {
    label: t('travel.roadTrip.searchInMaps'),
    onPress: () => openMosqueSearch(search.center),
  };

  function chooseLocation(location: NamedLocation): void {
    setIsChoosingLocation(false);
    search.searchNearLocation(location);
  }

  const recentSearches = (
    <RecentSearches lists={search.cachedLists} onSelect={chooseLocation} />
  );
  return (
    <PaneLayout
      resultAction={
        (isLoading || hasMosques) && (
          <Button {...mapsAction} icon={MapPinSearch} variant="secondary" />
        )
      }>
      {(displayedCenter !== null || isLocating) && (
        <SearchCenterCard
          center={isLocating ? null : displayedCenter}
          nearDeviceAction={nearDeviceAction}
          chooseLocationAction={chooseLocationAction}
        />
      )}
      {positionFailure && <PositionFailureBanner failure={positionFailure} />}
      {result.status === 'idle' ? (
        <>
          <StatusMessage
            icon={Mosque}
            skyPhase={positionFailure ? undefined : 'afternoon'}
            title={t('travel.roadTrip.introTitle')}
            message={t('travel.roadTrip.privacyNotice')}
            actions={[
              nearDeviceAction,
              chooseLocationAction,
              {...mapsAction, variant: 'link'},
            ]}
          />
          {recentSearches}
        </>
      ) : (
        <SearchResult
          result={result}
          mapsAction={mapsAction}
          onRetry={search.retrySearch}
        />
      )}
      <LocationSheet
        isVisible={isChoosingLocation}
        title={t('travel.roadTrip.choosePlace')}
        onSelect={match => chooseLocation(getSearchCenter(match))}
        onClose={() => setIsChoosingLocation(false)}>
        {recentSearches}
      </LocationSheet>
    </PaneLayout>
  );
}
