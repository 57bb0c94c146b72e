import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Footnote, ListGroup, ListRow} from '../../../components';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import {useNow} from '../../../hooks/useNow';
import {
  getUtcOffsetMinutes,
  isTimeZone,
} from '../../../model/calendar/timeZone';
import {SchedulePreview} from '../../shared/SchedulePreview';
import type {CalculationProps} from '../LocationGate';
import {describeCoordinates, describeUtcOffset} from './describeLocation';

export function CurrentLocation({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {device} = useConfiguration();
  const now = useNow();
  const {location} = calculation;
  const {countryCode, timeZone} = location;
  const zoneName =
    formatter.language === 'ar'
      ? describeUtcOffset(now, timeZone, formatter)
      : timeZone.replace(/_/g, ' ');
  const differsFromPhone =
    isTimeZone(device.timeZone) &&
    getUtcOffsetMinutes(now, device.timeZone) !==
      getUtcOffsetMinutes(now, timeZone);
  return (
    <>
      <SchedulePreview calculation={calculation} />
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={formatter.formatList([
            formatter.formatLocationName(location),
            countryCode && formatter.formatCountryName(countryCode),
          ])}
          subtitle={describeCoordinates(location, formatter)}
        />
        <ListRow
          icon={Globe}
          title={t('settings.timeZone.title')}
          subtitle={t('settings.timeZone.summary', {
            name: zoneName,
            time: formatter.formatTime(now, timeZone),
          })}
          onPress={() => navigation.navigate('TimeZoneSettings')}
        />
      </ListGroup>
      {differsFromPhone && (
        <Footnote text={t('settings.timeZone.differsFromPhone')} />
      )}
    </>
  );
}
