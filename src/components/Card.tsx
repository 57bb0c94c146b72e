import type {ComponentProps, ReactNode} from 'react';
import {Box} from './Box';

export function Card(props: ComponentProps<typeof Box>): ReactNode {
  return (
    <Box
      backgroundColor="surface"
      borderColor="border"
      borderWidth={1}
      borderRadius="card"
      padding="lg"
      {...props}
    />
  );
}
