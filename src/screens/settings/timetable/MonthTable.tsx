import {type ComponentRef, type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, ScrollView} from 'react-native';
import {Box, Card, Divider, Text} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {LocalDate} from '../../../model/calendar/localDate';
import type {TimetableDay} from '../../../model/settings/timetable';
import type {ColorName} from '../../../theme';
import {describeHijriMonth} from '../describeSettings';
import {CellText} from './CellText';
import {MAX_HEADER_FONT_SCALE, TableColumns} from './TableColumns';
import {TimetableRow} from './TimetableRow';
import {useIsStackedTable} from './useIsStackedTable';

interface MonthTableProps {
  days: readonly TimetableDay[];
  today: LocalDate;
  /** Scrolled into view when it is one of `days`. */
  initialDate: LocalDate;
  timeZone: string;
}

/** The space that stays visible above the row of `initialDate`. */
const SCROLL_MARGIN_POINTS = 96;

export function MonthTable({
  days,
  today,
  initialDate,
  timeZone,
}: MonthTableProps): ReactNode {
  const formatter = useFormatter();
  // In a stacked table each row names its Hijri month.
  const hasMonthHeadings = !useIsStackedTable();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToRow({nativeEvent}: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN_POINTS),
      animated: false,
    });
  }

  return (
    <Card
      flex={1}
      padding="none"
      marginHorizontal="sm"
      marginBottom="xs"
      overflow="hidden">
      <ColumnHeadings />
      <Divider />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled">
        <Box padding="xs">
          {days.map((day, index) => (
            <Box
              key={day.date}
              onLayout={day.date === initialDate ? scrollToRow : undefined}>
              {hasMonthHeadings && (index === 0 || day.hijriDate.day === 1) && (
                <Box padding="sm" paddingBottom="xs">
                  <Text
                    role="heading"
                    variant="micro"
                    color="accent"
                    align="end">
                    {describeHijriMonth(day.hijriDate, formatter)}
                  </Text>
                </Box>
              )}
              <TimetableRow
                day={day}
                isToday={day.date === today}
                timeZone={timeZone}
              />
            </Box>
          ))}
        </Box>
      </ScrollView>
    </Card>
  );
}

/** Hidden from screen readers, since each row's label names its times. */
function ColumnHeadings(): ReactNode {
  const {t} = useTranslation();
  const hasDateColumns = !useIsStackedTable();

  function renderHeading(
    text: string,
    color: ColorName = 'textMuted',
  ): ReactNode {
    return (
      <CellText
        variant="micro"
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {text}
      </CellText>
    );
  }

  return (
    <Box aria-hidden paddingHorizontal="xs" paddingVertical="sm">
      <TableColumns
        dateCell={hasDateColumns && renderHeading(t('settings.timetable.date'))}
        hijriCell={
          hasDateColumns &&
          renderHeading(t('settings.timetable.hijri'), 'accent')
        }
        renderCell={event => renderHeading(t(`common.prayers.${event}`))}
      />
    </Box>
  );
}
