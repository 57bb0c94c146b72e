import {type RouteProp, useRoute} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Pill, Row, Screen} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import {
  findMostEstimatedDay,
  getMonthStart,
  listTimetableDays,
} from '../../../model/settings/timetable';
import {useIsLargeText} from '../../../theme';
import {EstimateNotice} from '../../today/EstimateNotice';
import {type CalculationProps, LocationGate} from '../LocationGate';
import type {SettingsParamList} from '../routes';
import {MonthStepper} from './MonthStepper';
import {MonthTable} from './MonthTable';

export function TimetableScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <LocationGate title={t('settings.timetable.title')}>
      {calculation => <Timetable calculation={calculation} />}
    </LocationGate>
  );
}

function Timetable({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const {params} = useRoute<RouteProp<SettingsParamList, 'Timetable'>>();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(params.date));
  const days = useMemo(
    () => listTimetableDays(monthStart, calculation),
    [monthStart, calculation],
  );
  const estimatedDay = findMostEstimatedDay(days);
  const isCurrentMonth = monthStart === getMonthStart(today);
  return (
    <Screen
      title={t('settings.timetable.title')}
      isScrollable={false}
      headerAccessory={
        isCurrentMonth ? (
          <LocationBadge calculation={calculation} />
        ) : (
          <TodayButton onPress={() => setMonthStart(getMonthStart(today))} />
        )
      }
      pinnedHeader={
        <MonthStepper monthStart={monthStart} onChange={setMonthStart} />
      }>
      <MonthTable
        key={monthStart}
        days={days}
        today={today}
        initialDate={isCurrentMonth ? today : params.date}
        timeZone={calculation.location.timeZone}
      />
      {estimatedDay && <EstimateNotice schedule={estimatedDay} />}
    </Screen>
  );
}

/** Omitted with large text, where the title needs the whole bar. */
function LocationBadge({calculation}: CalculationProps): ReactNode {
  const name = useFormatter().formatLocationName(calculation.location);
  return (
    !useIsLargeText() && (
      <Row maxWidth="45%">
        <Pill icon={MapPin} label={name} />
      </Row>
    )
  );
}

function TodayButton({onPress}: {onPress: () => void}): ReactNode {
  const {t} = useTranslation();
  const label = t('settings.timetable.today');
  return useIsLargeText() ? (
    <IconButton
      icon={CalendarCheck}
      color="primary"
      accessibilityLabel={label}
      onPress={onPress}
    />
  ) : (
    <Pill label={label} onPress={onPress} />
  );
}
