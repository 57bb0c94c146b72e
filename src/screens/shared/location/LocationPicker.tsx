import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Box, Button, Text} from '../../../components';
import {useDeviceLocation} from '../../../hooks/location/useDeviceLocation';
import type {NamedLocation} from '../../../model/location/namedLocation';
import {CoordinatesForm} from './CoordinatesForm';
import {LocationSearch} from './LocationSearch';
import {PositionFailureBanner} from './PositionFailureBanner';

interface LocationPickerProps {
  onPick: (location: NamedLocation) => void;
  /** Lets the parent free the space above the keyboard for the results. */
  onSearchingChange?: (isSearching: boolean) => void;
  /** Shown after the device's location has failed. */
  failureFooter?: ReactNode;
}

/** The three ways to choose a location: the device, a search and coordinates. */
export function LocationPicker({
  onPick,
  onSearchingChange,
  failureFooter,
}: LocationPickerProps): ReactNode {
  const {t} = useTranslation();
  const {requestLocation, isLocating, failure} = useDeviceLocation(onPick);
  const [isSearching, setIsSearching] = useState(false);
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);

  function trackSearchText(text: string): void {
    setIsSearching(text !== '');
    onSearchingChange?.(text !== '');
  }

  function pickCoordinates(location: NamedLocation): void {
    setIsEnteringCoordinates(false);
    onPick(location);
  }

  return (
    <Box gap="md">
      {!isSearching && (
        <>
          <Button
            label={t(isLocating ? 'location.locating' : 'location.useDevice')}
            icon={LocateFixed}
            isLoading={isLocating}
            onPress={requestLocation}
          />
          {failure !== null && <PositionFailureBanner failure={failure} />}
          <Text variant="caption" color="textMuted" align="center">
            {t('location.or')}
          </Text>
        </>
      )}
      <LocationSearch
        label={t('location.searchCity')}
        onSelect={match => onPick(match.location)}
        onChangeText={trackSearchText}
      />
      <Box>
        <Button
          label={t('location.enterCoordinates')}
          variant="link"
          isCompact
          onPress={() => setIsEnteringCoordinates(true)}
        />
        {failure !== null && failureFooter}
      </Box>
      <BottomSheet
        isVisible={isEnteringCoordinates}
        title={t('location.enterCoordinates')}
        onClose={() => setIsEnteringCoordinates(false)}>
        <CoordinatesForm onSubmit={pickCoordinates} />
      </BottomSheet>
    </Box>
  );
}
