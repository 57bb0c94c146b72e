import type {LucideIcon} from 'lucide-react-native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {LocationMatch} from '../../../model/location/namedLocation';
import type {FlightEndpoint} from '../../../model/travel/flightPlan';
import {LocationSheet} from '../LocationSheet';

interface EndpointFieldProps {
  label: string;
  icon: LucideIcon;
  value: FlightEndpoint | null;
  error?: string;
  onChange: (endpoint: FlightEndpoint) => void;
}

export function EndpointField({
  value,
  onChange,
  ...fieldProps
}: EndpointFieldProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isSearching, setIsSearching] = useState(false);

  function formatEndpoint({location, airportCode}: FlightEndpoint): string {
    const city = formatter.formatLocationName(location);
    return airportCode ? `${city} (${airportCode})` : city;
  }

  function selectMatch({location, airport}: LocationMatch): void {
    setIsSearching(false);
    onChange({location, airportCode: airport?.code || null});
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && formatEndpoint(value)}
        placeholder={t('travel.searchPlace')}
        onPress={() => setIsSearching(true)}
      />
      <LocationSheet
        isVisible={isSearching}
        title={fieldProps.label}
        onSelect={selectMatch}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}
