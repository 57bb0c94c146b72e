import type {ReactNode} from 'react';
import {Box, Row} from '../../components';

interface GridProps {
  columnCount: number;
  gap: 'xxs' | 'sm';
  /** In reading order. A null cell stays empty. */
  cells: readonly ReactNode[];
}

/** Lays `cells` out in columns of equal width. */
export function Grid({columnCount, gap, cells}: GridProps): ReactNode {
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <Box gap={gap}>
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} alignItems="stretch">
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <Box key={columnIndex} flex={1}>
              {cells[rowIndex * columnCount + columnIndex]}
            </Box>
          ))}
        </Row>
      ))}
    </Box>
  );
}
