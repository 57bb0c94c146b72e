import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Card,
  Divider,
  IconTile,
  Pill,
  Row,
  Text,
} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {FlightPrayer} from '../../../model/flight';
import {
  type FlightEndpoint,
  type FlightPlan,
  getCabinDirection,
} from '../../../model/travel/flightPlan';
import {useIsNarrowLayout} from '../../../theme';
import {PRAYER_ICONS} from '../../shared/prayerIcons';
import {QiblaIndicator} from './QiblaIndicator';
import {useJoinPair} from './useJoinPair';

interface FlightPrayerCardProps {
  occurrence: FlightPrayer;
  plan: FlightPlan;
  /** Null unless this is the next prayer of a current flight. */
  remainingMinutes: number | null;
}

export function FlightPrayerCard({
  occurrence,
  plan: {origin, destination},
  remainingMinutes,
}: FlightPrayerCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const joinPair = useJoinPair();
  const {prayer, startsAt, timeZone, relativeQiblaAngle} = occurrence;
  const isNext = remainingMinutes !== null;

  function formatCityTime({location}: FlightEndpoint): string {
    return t('travel.flight.cityTime', {
      city: formatter.formatLocationName(location),
      time: formatter.formatTime(startsAt, location.timeZone),
    });
  }

  return (
    <Card
      accessible
      gap="sm"
      paddingVertical="md"
      borderColor={isNext ? 'primary' : 'border'}>
      {isNext && (
        <Row>
          <Pill
            label={t('travel.flight.startsIn', {
              duration: formatter.formatDuration(remainingMinutes),
            })}
          />
        </Row>
      )}
      <PrayerHeading occurrence={occurrence} />
      <Divider />
      <Row gap="sm">
        <Box flex={1}>
          <Text variant="small">
            {t('travel.flight.localTime', {
              time: formatter.formatTime(startsAt, timeZone),
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinPair(formatCityTime(origin), formatCityTime(destination))}
          </Text>
        </Box>
        {relativeQiblaAngle !== null && (
          <QiblaIndicator relativeAngle={relativeQiblaAngle} />
        )}
      </Row>
      {prayer === 'maghrib' && (
        <Text variant="caption" color="accent">
          {t('travel.flight.altitudeNote')}
        </Text>
      )}
    </Card>
  );
}

function PrayerHeading({
  occurrence: {prayer, minutesAfterTakeoff, relativeQiblaAngle},
}: Pick<FlightPrayerCardProps, 'occurrence'>): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isStacked = useIsNarrowLayout();
  return (
    <Row gap="md">
      <IconTile icon={PRAYER_ICONS[prayer]} />
      <Box flex={1}>
        <Box
          flexDirection={isStacked ? 'column' : 'row'}
          justifyContent="space-between"
          columnGap="sm">
          <Text variant="label">{formatter.formatPrayerName(prayer)}</Text>
          <Text variant="strong">
            {t('travel.flight.elapsed', {
              duration: formatter.formatDuration(minutesAfterTakeoff),
            })}
          </Text>
        </Box>
        {/* Reversed, so that a screen reader says "after take-off" after the duration. */}
        <Box
          flexDirection={isStacked ? 'column' : 'row-reverse'}
          justifyContent="space-between"
          columnGap="sm">
          <Text variant="caption" color="textMuted">
            {t('travel.flight.afterTakeoff')}
          </Text>
          {relativeQiblaAngle !== null && (
            <Box flex={isStacked ? undefined : 1}>
              <Text variant="caption" color="textMuted">
                {t(
                  `travel.flight.qibla.${getCabinDirection(relativeQiblaAngle)}`,
                )}
              </Text>
            </Box>
          )}
        </Box>
      </Box>
    </Row>
  );
}
