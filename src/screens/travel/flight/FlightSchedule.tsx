import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Section, StatusMessage} from '../../../components';
import {useFlightEstimate} from '../../../hooks/travel/useFlightEstimate';
import {useNow} from '../../../hooks/useNow';
import {countMinutesBetween} from '../../../model/calendar/duration';
import {
  type FlightPlan,
  isFlightCurrent,
} from '../../../model/travel/flightPlan';
import {FlightPrayerCard} from './FlightPrayerCard';
import {RouteCard} from './RouteCard';

interface FlightScheduleProps {
  plan: FlightPlan;
}

export function FlightSchedule({plan}: FlightScheduleProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  const {flight, prayers, method} = useFlightEstimate(plan);
  const nextPrayer = isFlightCurrent(flight, now)
    ? prayers.find(({startsAt}) => startsAt > now)
    : undefined;
  return (
    <>
      <RouteCard plan={plan} flight={flight} prayers={prayers} now={now} />
      {prayers.length === 0 ? (
        <StatusMessage
          icon={PlaneLanding}
          title={t('travel.flight.noPrayerTitle')}
          message={t('travel.flight.noPrayerMessage')}
        />
      ) : (
        <Section
          title={t('travel.flight.prayerCount', {count: prayers.length})}
          footnote={t('travel.flight.methodFootnote', {
            method: t(`calculation.methods.${method}.name`),
          })}>
          {prayers.map(occurrence => (
            <FlightPrayerCard
              // Near a pole two prayers can start in the same minute.
              key={occurrence.prayer + occurrence.startsAt.getTime()}
              occurrence={occurrence}
              plan={plan}
              remainingMinutes={
                occurrence === nextPrayer
                  ? countMinutesBetween(now, occurrence.startsAt)
                  : null
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
