import type {ReactNode} from 'react';
import {Card, Text} from '../../components';
import {useIsNarrowLayout} from '../../theme';

interface FactCardProps {
  label: string;
  value: string;
}

export function FactCard({label, value}: FactCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card accessible tabIndex={0} flexGrow={1} padding={isNarrow ? 'md' : 'lg'}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={isNarrow ? 'strong' : 'heading'}>{value}</Text>
    </Card>
  );
}
