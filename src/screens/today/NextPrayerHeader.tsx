import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Pill, Row, Text} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useFormatter} from '../../hooks/useFormatter';
import {getLocalDate} from '../../model/calendar/timeZone';
import {getHijriDate} from '../../model/ramadan/period';
import {findNextPrayer} from '../../model/schedule';
import {FocusChip} from '../focus/FocusChip';
import type {TodayProps} from '../shared/todayProps';
import {Countdown} from './Countdown';
import {OtherScriptName} from './OtherScriptName';

export function NextPrayerHeader({
  calculation,
  now,
  today,
}: TodayProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {adjustedRamadans} = useConfiguration();
  const {timeZone} = calculation.location;
  const {prayer, date, startsAt} = findNextPrayer(now, calculation);
  const locationName = formatter.formatLocationName(calculation.location);
  const startsToday = getLocalDate(startsAt, timeZone) === today;
  return (
    <Box flexGrow={1} justifyContent="space-between">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="md">
        <Pill
          tone="sky"
          icon={MapPin}
          label={locationName}
          accessibilityLabel={t('today.changeLocation', {name: locationName})}
          onPress={() => navigation.navigate('LocationSettings')}
        />
        <Text variant="small" color="onSky">
          {formatter.formatHijriDate(getHijriDate(today, adjustedRamadans))}
        </Text>
      </Row>
      <Box alignItems="flex-start">
        <Row flexWrap="wrap" columnGap="sm">
          <Text role="heading" variant="title" color="onSky">
            {formatter.formatPrayerName(prayer, date)}
          </Text>
          <OtherScriptName
            prayer={prayer}
            date={date}
            variant="subtitle"
            color="goldSoft"
          />
        </Row>
        <Countdown target={startsAt} />
        <Text variant="small" color="onSky">
          {t(startsToday ? 'today.beginsAt' : 'today.beginsTomorrowAt', {
            time: formatter.formatTime(startsAt, timeZone),
          })}
        </Text>
      </Box>
      <Row>
        <FocusChip />
      </Row>
    </Box>
  );
}
