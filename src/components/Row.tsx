import type {ComponentProps, ReactNode} from 'react';
import {Box} from './Box';

/** A Box that lays its children out along the reading direction, centred vertically. */
export function Row(props: ComponentProps<typeof Box>): ReactNode {
  return <Box flexDirection="row" alignItems="center" {...props} />;
}
