import type {ReactNode} from 'react';

export function RecordsSection(): ReactNode {
  return null;
}
