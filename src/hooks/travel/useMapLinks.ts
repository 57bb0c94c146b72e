import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {Coordinates} from '../../model/schedule';
import {MAP_URL_BUILDERS} from '../../model/travel/mapUrls';
import {roundCoordinates} from '../../model/travel/mosques';
import {useLinkOpener} from '../useLinkOpener';

interface MapLinks {
  openDirections: (destination: Coordinates) => void;
  openPin: (position: Coordinates, label: string) => void;
  /** Without `center`, the maps app searches near the phone. */
  openMosqueSearch: (center: Coordinates | null) => void;
}

/** Opens the system maps app. */
export function useMapLinks(): MapLinks {
  const {t} = useTranslation();
  const {openUrl} = useLinkOpener();
  const builder = MAP_URL_BUILDERS[useServices().platform];
  return {
    openDirections: destination =>
      openUrl(builder.buildDirectionsUrl(destination)),
    openPin: (position, label) => openUrl(builder.buildPinUrl(position, label)),
    openMosqueSearch: center =>
      openUrl(
        builder.buildSearchUrl(
          t('travel.mosque.genericName'),
          center && roundCoordinates(center),
        ),
      ),
  };
}
