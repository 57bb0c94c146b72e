import type {ComponentProps, ReactNode} from 'react';
import {Text} from '../../../components';

/** Shrinks to its column, since a time that wraps is unreadable. */
export function CellText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text align="center" numberOfLines={1} adjustsFontSizeToFit {...props} />
  );
}
