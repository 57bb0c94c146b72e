import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {BottomSheet, Box} from '../../components';
import type {LocationMatch} from '../../model/location/namedLocation';
import {LocationSearch} from '../shared/location/LocationSearch';

interface LocationSheetProps {
  isVisible: boolean;
  title: string;
  onSelect: (match: LocationMatch) => void;
  onClose: () => void;
  /** Shown below the results. */
  children?: ReactNode;
}

/** Fills the space above the keyboard, so that the field stays still as results arrive. */
const MIN_HEIGHT_RATIO = 0.65;

export function LocationSheet({
  onSelect,
  children,
  ...sheetProps
}: LocationSheetProps): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  return (
    <BottomSheet {...sheetProps}>
      <Box gap="md" minHeight={height * MIN_HEIGHT_RATIO}>
        <LocationSearch
          label={t('travel.searchPlace')}
          shouldAutoFocus
          onSelect={onSelect}
        />
        {children}
      </Box>
    </BottomSheet>
  );
}
