import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ViewStyle} from 'react-native';
import {Box, Row, Text} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {useToday} from '../../hooks/useToday';
import {countMinutesBetween} from '../../model/calendar/duration';
import {getDaySpan, listFocusWindows} from '../../model/focus';
import {isDatePaused} from '../../model/progress/trackingPause';
import type {CalculationSettings} from '../../model/schedule';
import {clamp} from '../../model/schedule/numeric';
import {useFocusText} from './useFocusText';

interface DayTimelineProps {
  calculation: CalculationSettings;
  /** Dims the windows, which then preview the configuration. */
  isOff: boolean;
}

/** Today from midnight to midnight, with its windows and the current time. */
export function DayTimeline({calculation, isOff}: DayTimelineProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {describeWindows} = useFocusText();
  const {focusConfig, trackingPauses} = useConfiguration();
  const now = useNow();
  const today = useToday();
  const day = getDaySpan(today, 1, calculation.location.timeZone);
  const windows = useMemo(
    () =>
      listFocusWindows(today, 1, focusConfig, calculation).filter(
        ({date}) => !isDatePaused(date, trackingPauses),
      ),
    [today, focusConfig, calculation, trackingPauses],
  );

  function getDayPercentage(instant: Date): number {
    const fraction =
      countMinutesBetween(day.start, instant) /
      countMinutesBetween(day.start, day.end);
    return clamp(fraction, 0, 1) * 100;
  }

  function getSpanStyle(start: Date, end: Date): ViewStyle {
    return {
      start: `${getDayPercentage(start)}%`,
      width: `${getDayPercentage(end) - getDayPercentage(start)}%`,
    };
  }

  const [midnightLabel, noonLabel] = formatter.uses24HourClock
    ? [formatter.formatClockTime('00:00'), formatter.formatClockTime('12:00')]
    : [t('focus.timeline.midnight'), t('focus.timeline.noon')];
  return (
    <Box
      accessible
      role="img"
      aria-label={t('focus.timeline.label', {
        windows:
          isOff || windows.length === 0
            ? t('common.none')
            : describeWindows(windows),
      })}
      gap="xs">
      <Box height={16} justifyContent="center">
        <Box height={8} borderRadius="pill" backgroundColor="skyTrack" />
        {windows.map(({date, prayer, start, end}) => (
          <Box
            key={date + prayer}
            style={[styles.span, getSpanStyle(start, end)]}>
            <Box
              width="100%"
              minWidth={9}
              height={8}
              borderRadius="pill"
              backgroundColor={isOff ? 'onSky' : 'goldSoft'}
              opacity={isOff ? 0.4 : 1}
            />
          </Box>
        ))}
        <Box style={[styles.span, getSpanStyle(now, now)]}>
          <Box
            width={2}
            height={16}
            borderRadius="pill"
            backgroundColor="onSky"
          />
        </Box>
      </Box>
      <Row justifyContent="space-between">
        {[midnightLabel, noonLabel, midnightLabel].map((label, index) => (
          <Text key={index} variant="micro" color="onSky">
            {label}
          </Text>
        ))}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  // Centres a mark that is wider than the span that it stands for.
  span: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
