import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Search from 'lucide-react-native/icons/search';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Box,
  ListGroup,
  ListRow,
  SkeletonList,
  TextField,
} from '../../../components';
import {useLocationSearch} from '../../../hooks/location/useLocationSearch';
import {useFormatter} from '../../../hooks/useFormatter';
import {MAX_QUERY_LENGTH} from '../../../model/location/citySearch';
import {
  type LocationMatch,
  omitLatinRegions,
} from '../../../model/location/namedLocation';

interface LocationSearchProps {
  label: string;
  shouldAutoFocus?: boolean;
  onSelect: (match: LocationMatch) => void;
  onChangeText?: (text: string) => void;
}

/** A search field for cities and airports, with its results below. */
export function LocationSearch({
  label,
  shouldAutoFocus,
  onSelect,
  onChangeText,
}: LocationSearchProps): ReactNode {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const {matches, problem, isSearching} = useLocationSearch(text);
  const {language} = useFormatter();
  const listedMatches = language === 'ar' ? omitLatinRegions(matches) : matches;

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText?.(nextText);
  }

  function selectMatch(match: LocationMatch): void {
    Keyboard.dismiss();
    changeText('');
    onSelect(match);
  }

  return (
    <Box gap="sm">
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        icon={Search}
        value={text}
        onChangeText={changeText}
        autoFocus={shouldAutoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        error={
          problem === null
            ? undefined
            : t(`location.searchProblem.${problem}`, {
                maximum: MAX_QUERY_LENGTH,
              })
        }
      />
      {isSearching && matches.length === 0 && <SkeletonList rowCount={3} />}
      {matches.length > 0 && (
        <ListGroup>
          {listedMatches.map((match, index) => (
            <MatchRow
              key={index}
              match={match}
              onPress={() => selectMatch(match)}
            />
          ))}
        </ListGroup>
      )}
    </Box>
  );
}

function MatchRow({
  match: {location, region, airport},
  onPress,
}: {
  match: LocationMatch;
  onPress: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const city = formatter.formatLocationName(location);
  const country =
    location.countryCode && formatter.formatCountryName(location.countryCode);
  return airport ? (
    <ListRow
      icon={Plane}
      title={`${city} (${airport.code})`}
      subtitle={formatter.formatList([airport.name, country])}
      onPress={onPress}
    />
  ) : (
    <ListRow
      icon={MapPin}
      title={city}
      subtitle={formatter.formatList([region, country])}
      onPress={onPress}
    />
  );
}
