import type {ReactNode} from 'react';
import {Row, Text} from '../../components';

interface ChartLegendProps {
  entries: readonly {symbol: ReactNode; label: string}[];
}

/** Hidden from screen readers, which read each day's own label. */
export function ChartLegend({entries}: ChartLegendProps): ReactNode {
  return (
    <Row
      aria-hidden
      flexWrap="wrap"
      justifyContent="center"
      columnGap="md"
      rowGap="xs">
      {entries.map(({symbol, label}) => (
        <Row key={label} gap="xs" maxWidth="100%">
          {symbol}
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
