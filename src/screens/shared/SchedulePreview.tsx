import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Card, Icon, Row, Text} from '../../components';
import {useDaySchedule} from '../../hooks/useDaySchedule';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {getLocalDate} from '../../model/calendar/timeZone';
import {PRAYERS} from '../../model/schedule';
import type {NamedCalculationSettings} from '../../model/settings/settings';
import {PRAYER_ICONS} from './prayerIcons';

interface SchedulePreviewProps {
  calculation: NamedCalculationSettings;
}

/** Today's five times under `calculation`. */
export function SchedulePreview({
  calculation,
}: SchedulePreviewProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {location} = calculation;
  const {times} = useDaySchedule(
    getLocalDate(useNow(), location.timeZone),
    calculation,
  );
  return (
    <Card
      backgroundColor="surfaceTint"
      gap="sm"
      paddingHorizontal="sm"
      paddingVertical="md">
      <Text variant="caption" color="textMuted" align="center">
        {t('calculation.previewTitle', {
          name: formatter.formatLocationName(location),
        })}
      </Text>
      <Row flexWrap="wrap" rowGap="sm">
        {PRAYERS.map(prayer => {
          const name = formatter.formatPrayerName(prayer);
          return (
            <Box
              key={prayer}
              accessible
              role="group"
              aria-label={`${name} ${formatter.formatTime(times[prayer], location.timeZone)}`}
              flexGrow={1}
              minWidth="19%"
              alignItems="center"
              gap="xs">
              <Text variant="caption" color="textMuted">
                {name}
              </Text>
              <Icon icon={PRAYER_ICONS[prayer]} />
              <Text variant="strong">
                {formatter.formatShortTime(times[prayer], location.timeZone)}
              </Text>
            </Box>
          );
        })}
      </Row>
    </Card>
  );
}
