import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, ListRow, Row} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {WeekdayPattern} from '../../model/progress/insights';
import {ChartText} from './ChartText';
import {WeekdayLabel} from './WeekdayLabel';

const FULL_BAR_HEIGHT_POINTS = 64;

export function WeekdayChart({
  rates,
  highestWeekday,
}: WeekdayPattern): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const title =
    highestWeekday === null
      ? t('progress.insights.weekdays')
      : t('progress.insights.highestWeekday', {
          weekday: formatter.formatWeekday(highestWeekday),
        });
  return (
    <Box gap="xs" paddingBottom="md">
      <ListRow
        icon={CalendarDays}
        title={title}
        subtitle={t('progress.insights.weekdaysDetail')}
      />
      <Row alignItems="flex-end">
        {rates.map(({weekday, percent}) => (
          <Box
            key={weekday}
            accessible
            role="img"
            aria-label={formatter.formatList([
              formatter.formatWeekday(weekday),
              t('progress.percent', {percent}),
            ])}
            flex={1}
            alignItems="center"
            gap="xs">
            <ChartText numberOfLines={1} adjustsFontSizeToFit>
              {t('progress.percent', {percent})}
            </ChartText>
            <Box
              width="60%"
              height={(FULL_BAR_HEIGHT_POINTS * percent) / 100}
              minHeight={2}
              borderRadius="mark"
              backgroundColor={
                weekday === highestWeekday ? 'primary' : 'primaryMuted'
              }
            />
            <WeekdayLabel
              isoWeekday={weekday}
              isHighlighted={weekday === highestWeekday}
            />
          </Box>
        ))}
      </Row>
    </Box>
  );
}
