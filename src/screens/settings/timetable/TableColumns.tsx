import type {ReactNode} from 'react';
import {Box, Row} from '../../../components';
import type {ScheduleEvent} from '../../../model/schedule';
import {useIsLargeText} from '../../../theme';
import {useIsStackedTable} from './useIsStackedTable';

interface TableColumnsProps {
  dateCell: ReactNode;
  hijriCell: ReactNode;
  renderCell: (event: ScheduleEvent) => ReactNode;
}

export const TABLE_EVENTS: readonly ScheduleEvent[] = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
];
/** The headers do not scroll, so larger text would leave no room for the rows. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** The columns with the longest headings. */
const WIDE_EVENTS: readonly ScheduleEvent[] = ['sunrise', 'maghrib'];

/**
 * The layout that the heading and each day share. As space shrinks, the dates move
 * above the times, and then the times split into two lines.
 */
export function TableColumns({
  dateCell,
  hijriCell,
  renderCell,
}: TableColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isStacked = useIsStackedTable();
  const cells = TABLE_EVENTS.map(event => (
    <Box key={event} flex={WIDE_EVENTS.includes(event) ? 1.15 : 1}>
      {renderCell(event)}
    </Box>
  ));
  if (!isStacked) {
    return (
      <Row>
        <Box flex={0.95}>{dateCell}</Box>
        {cells}
        <Box flex={0.8}>{hijriCell}</Box>
      </Row>
    );
  }
  return (
    <Box gap="xxs">
      <Row
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="sm"
        paddingHorizontal="sm">
        {dateCell}
        {hijriCell}
      </Row>
      {isLargeText ? (
        <>
          <Row>{cells.slice(0, 3)}</Row>
          <Row>{cells.slice(3)}</Row>
        </>
      ) : (
        <Row>{cells}</Row>
      )}
    </Box>
  );
}
