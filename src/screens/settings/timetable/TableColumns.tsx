import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {Box, Row} from '../../../components';
import type {ScheduleEvent} from '../../../model/schedule';
import {useIsNarrowLayout} from '../../../theme';

interface TableColumnsProps {
  dateCell: ReactNode;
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

const DATE_COLUMN_WIDTH_POINTS = 62;
/** Measured at normal text size. */
const MIN_SIX_COLUMN_WIDTH_POINTS = 310;
/** The columns with the longest headings. */
const WIDE_EVENTS: readonly ScheduleEvent[] = ['sunrise', 'maghrib'];

/**
 * The layout that the heading and each day share. As space shrinks, the date moves
 * above the times, and then the times split into two lines.
 */
export function TableColumns({
  dateCell,
  renderCell,
}: TableColumnsProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const cells = TABLE_EVENTS.map(event => (
    <Box key={event} flex={WIDE_EVENTS.includes(event) ? 1.15 : 1}>
      {renderCell(event)}
    </Box>
  ));
  if (!isNarrow) {
    return (
      <Row>
        <Box width={DATE_COLUMN_WIDTH_POINTS * fontScale} paddingStart="sm">
          {dateCell}
        </Box>
        {cells}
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
      </Row>
      {width / fontScale >= MIN_SIX_COLUMN_WIDTH_POINTS ? (
        <Row>{cells}</Row>
      ) : (
        <>
          <Row>{cells.slice(0, 3)}</Row>
          <Row>{cells.slice(3)}</Row>
        </>
      )}
    </Box>
  );
}
