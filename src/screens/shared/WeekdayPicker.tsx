import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Card, Row, SwitchRow, ToggleChip} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {DAYS_PER_WEEK, ISO_WEEKDAYS} from '../../model/calendar/localDate';
import {toggleSelection} from '../../model/input/selection';
import {useIsNarrowLayout} from '../../theme';

interface WeekdayPickerProps {
  days: readonly number[];
  onChange: (days: readonly number[]) => void;
}

/** Seven touch targets, inside the padding of a card in a sheet. */
const MIN_WIDTH_FOR_ONE_ROW_POINTS = 380;

export function WeekdayPicker({days, onChange}: WeekdayPickerProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_ONE_ROW_POINTS);
  const rows = isNarrow
    ? [ISO_WEEKDAYS.slice(0, 4), ISO_WEEKDAYS.slice(4)]
    : [ISO_WEEKDAYS];
  return (
    <Card padding="sm" paddingTop="none" gap="xs">
      <Box paddingHorizontal="sm">
        <SwitchRow
          title={t('common.everyDay')}
          isOn={days.length === DAYS_PER_WEEK}
          onChange={isOn => onChange(isOn ? ISO_WEEKDAYS : [])}
        />
      </Box>
      {rows.map(row => (
        <Row key={row[0]} gap={isNarrow ? 'xs' : 'xxs'}>
          {row.map(day => (
            <ToggleChip
              key={day}
              label={formatter.formatShortWeekday(day)}
              accessibilityLabel={formatter.formatWeekday(day)}
              isSelected={days.includes(day)}
              onPress={() => onChange(toggleSelection(ISO_WEEKDAYS, days, day))}
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}
