import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Button, Card, Row, Text} from '../../components';
import {
  useDueCheckIn,
  useSnoozeCheckIn,
} from '../../hooks/reminders/useCheckIn';
import {useFormatter} from '../../hooks/useFormatter';
import type {PrayerKey, PrayerLog} from '../../model/logging/prayerLog';
import {SNOOZE_MINUTES} from '../../model/reminders/checkIn';
import {showToast} from '../../stores/toastStore';
import {useIsNarrowLayout} from '../../theme';
import type {TodayProps} from '../shared/todayProps';

interface CheckInCardProps extends TodayProps {
  logs: readonly PrayerLog[];
  onLog: (key: PrayerKey) => void;
}

export function CheckInCard({onLog, ...inputs}: CheckInCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const checkIn = useDueCheckIn(inputs);
  const snoozeWrite = useSnoozeCheckIn();
  if (checkIn === null) {
    return null;
  }

  function confirmSnooze(): void {
    const duration = formatter.formatMinutes(SNOOZE_MINUTES);
    showToast({
      message: t('reminders.checkIn.snoozed', {duration}),
      tone: 'success',
    });
  }

  const {date, prayer, startsAt, canSnooze} = checkIn;
  const key = {date, prayer};
  const {timeZone} = inputs.calculation.location;
  return (
    <Card
      flexDirection={isNarrow ? 'column' : 'row'}
      paddingVertical="md"
      gap="sm">
      <Box flexGrow={1} flexShrink={1} justifyContent="center">
        <Text role="heading" variant="label">
          {t('reminders.checkIn.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('reminders.checkIn.subtitle', {
            prayer: formatter.formatPrayerName(prayer, date),
            time: formatter.formatTime(startsAt, timeZone),
          })}
        </Text>
      </Box>
      <Row gap="sm">
        {canSnooze && (
          <Box flexGrow={1}>
            <Button
              label={t('reminders.checkIn.later')}
              variant="secondary"
              isCompact
              onPress={() =>
                snoozeWrite.mutate(key, {onSuccess: confirmSnooze})
              }
            />
          </Box>
        )}
        <Box flexGrow={1}>
          <Button
            label={t('reminders.checkIn.yes')}
            isCompact
            onPress={() => onLog(key)}
          />
        </Box>
      </Row>
    </Card>
  );
}
