import type {ReactNode} from 'react';

export function FocusChip(): ReactNode {
  return null;
}
