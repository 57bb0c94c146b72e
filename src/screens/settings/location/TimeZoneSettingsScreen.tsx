import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView} from 'react-native';
import {
  Box,
  Card,
  Divider,
  RadioRow,
  Screen,
  SkeletonList,
  StatusMessage,
  TextField,
} from '../../../components';
import {useSaveSettings} from '../../../hooks/settings/useSaveSettings';
import {useTimeZoneOptions} from '../../../hooks/settings/useTimeZoneOptions';
import {useFormatter} from '../../../hooks/useFormatter';
import {useNow} from '../../../hooks/useNow';
import {searchTimeZones} from '../../../model/settings/timeZoneSearch';
import {useTheme} from '../../../theme';
import {LocationGate} from '../LocationGate';
import {describeUtcOffset} from './describeLocation';

interface TimeZoneListProps {
  query: string;
  selectedZone: string;
  onClearQuery: () => void;
}

export function TimeZoneSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const title = t('settings.timeZone.title');
  return (
    <LocationGate title={title}>
      {({location}) => (
        <Screen
          title={title}
          isScrollable={false}
          pinnedHeader={
            <TextField
              label={t('settings.timeZone.search')}
              isLabelHidden
              placeholder={t('settings.timeZone.search')}
              icon={Search}
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
              enterKeyHint="search"
            />
          }>
          <Box flex={1} paddingHorizontal="lg" paddingVertical="xs">
            <TimeZoneList
              query={query}
              selectedZone={location.timeZone}
              onClearQuery={() => setQuery('')}
            />
          </Box>
        </Screen>
      )}
    </LocationGate>
  );
}

function TimeZoneList({
  query,
  selectedZone,
  onClearQuery,
}: TimeZoneListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {spacing} = useTheme();
  const now = useNow();
  const write = useSaveSettings();
  const options = useTimeZoneOptions();
  // Fixed at mount, so that the rows do not reorder while the screen closes.
  const [leadingZone] = useState(selectedZone);
  const rows = useMemo(() => {
    const matches = searchTimeZones(options ?? [], query, now);
    return query === ''
      ? [
          ...matches.filter(option => option.timeZone === leadingZone),
          ...matches.filter(option => option.timeZone !== leadingZone),
        ]
      : matches;
  }, [options, query, now, leadingZone]);

  if (options === undefined) {
    return <SkeletonList rowCount={6} />;
  }
  if (rows.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <StatusMessage
          icon={SearchX}
          title={t('settings.timeZone.noMatch')}
          message={t('settings.timeZone.noMatchMessage')}
          actions={[
            {label: t('settings.timeZone.clearSearch'), onPress: onClearQuery},
          ]}
        />
      </ScrollView>
    );
  }
  return (
    <Card padding="none" flexShrink={1} overflow="hidden">
      <FlatList
        key={query}
        data={rows}
        keyExtractor={option => option.timeZone}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{paddingHorizontal: spacing.lg}}
        renderItem={({item: {timeZone, countryCode, ...names}}) => (
          <RadioRow
            title={formatter.formatLocationName(names)}
            subtitle={formatter.formatList([
              countryCode && formatter.formatCountryName(countryCode),
              describeUtcOffset(now, timeZone, formatter),
              formatter.formatTime(now, timeZone),
            ])}
            isSelected={timeZone === selectedZone}
            onSelect={() =>
              write.mutate(
                {timezone: timeZone},
                {onSuccess: () => navigation.goBack()},
              )
            }
          />
        )}
      />
    </Card>
  );
}
