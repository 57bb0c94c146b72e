import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, GradientCard, Pill, Row, Text} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {countMinutesBetween} from '../../../model/calendar/duration';
import {getLocalDate} from '../../../model/calendar/timeZone';
import type {Flight, FlightPrayer} from '../../../model/flight';
import {
  type FlightEndpoint,
  type FlightPlan,
  getArrivalTime,
  getFlownFraction,
} from '../../../model/travel/flightPlan';
import {RouteArc} from './RouteArc';
import {useJoinPair} from './useJoinPair';

interface RouteCardProps {
  plan: FlightPlan;
  flight: Flight;
  prayers: readonly FlightPrayer[];
  now: Date;
}

interface EndpointLabelProps {
  endpoint: FlightEndpoint;
  instant: Date;
  align: 'start' | 'end';
}

export function RouteCard({
  plan,
  flight,
  prayers,
  now,
}: RouteCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {durationMinutes} = flight;
  const arrivesAt = getArrivalTime(flight);
  const flownFraction = getFlownFraction(flight, now);
  const durationLabel =
    flownFraction === null
      ? t('travel.flight.totalDuration', {
          duration: formatter.formatDuration(durationMinutes),
        })
      : t('travel.flight.landsIn', {
          duration: formatter.formatDuration(
            countMinutesBetween(now, arrivesAt),
          ),
        });
  return (
    <GradientCard gradient="twilight" padding="lg" gap="xs">
      <RouteArc
        prayers={prayers}
        durationMinutes={durationMinutes}
        flownFraction={flownFraction}>
        <Pill tone="sky" label={durationLabel} />
      </RouteArc>
      <Row alignItems="flex-start" gap="md">
        <EndpointLabel
          endpoint={plan.origin}
          instant={flight.departsAt}
          align="start"
        />
        <EndpointLabel
          endpoint={plan.destination}
          instant={arrivesAt}
          align="end"
        />
      </Row>
    </GradientCard>
  );
}

function EndpointLabel({
  endpoint: {location, airportCode},
  instant,
  align,
}: EndpointLabelProps): ReactNode {
  const formatter = useFormatter();
  const joinPair = useJoinPair();
  const city = formatter.formatLocationName(location);
  const time = formatter.formatTime(instant, location.timeZone);
  return (
    <Box accessible flex={1}>
      <Box minHeight={40} justifyContent="center">
        <Text
          variant={airportCode ? 'title' : 'heading'}
          color="onSky"
          align={align}>
          {airportCode ?? city}
        </Text>
      </Box>
      <Text variant="caption" color="onSky" align={align}>
        {airportCode ? joinPair(city, time) : time}
      </Text>
      <Text variant="caption" color="onSkyMuted" align={align}>
        {formatter.formatDate(getLocalDate(instant, location.timeZone))}
      </Text>
    </Box>
  );
}
