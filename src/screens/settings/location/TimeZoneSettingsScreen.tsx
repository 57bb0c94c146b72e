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
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import {useNow} from '../../../hooks/useNow';
import type {GeoLocation} from '../../../model/schedule';
import {
  searchTimeZones,
  sortTimeZones,
} from '../../../model/settings/timeZoneSearch';
import {useTheme} from '../../../theme';
import {LocationGate} from '../LocationGate';
import {describeUtcOffset} from './describeLocation';

interface TimeZoneListProps {
  query: string;
  location: GeoLocation;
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
              location={location}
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
  location,
  onClearQuery,
}: TimeZoneListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {spacing} = useTheme();
  const {device} = useConfiguration();
  const now = useNow();
  const write = useSaveSettings();
  const options = useTimeZoneOptions();
  // Fixed at mount, so that the rows do not reorder while the screen closes.
  const [initialLocation] = useState(location);
  const rows = useMemo(
    () =>
      searchTimeZones(
        sortTimeZones(options ?? [], initialLocation, device.timeZone),
        query,
        now,
      ),
    [options, initialLocation, device.timeZone, query, now],
  );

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
            title={formatter.formatList([
              formatter.formatLocationName(names),
              countryCode && formatter.formatCountryName(countryCode),
            ])}
            subtitle={t('settings.timeZone.summary', {
              name: describeUtcOffset(now, timeZone, formatter),
              time: formatter.formatTime(now, timeZone),
            })}
            isSelected={timeZone === location.timeZone}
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
