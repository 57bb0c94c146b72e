import type {ReactNode} from 'react';
import {Box} from './Box';

export function Divider(): ReactNode {
  return <Box height={1} backgroundColor="border" />;
}
