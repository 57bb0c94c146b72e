import type {ComponentProps, ReactNode} from 'react';
import {CARD_GRADIENTS} from '../theme';
import {Box} from './Box';
import {GradientFill} from './GradientFill';

type GradientCardProps = ComponentProps<typeof Box> & {
  gradient?: keyof typeof CARD_GRADIENTS;
};

/** A screen's leading card. It is dark in both themes, so its text uses the `onSky` colours. */
export function GradientCard({
  gradient = 'green',
  children,
  ...boxProps
}: GradientCardProps): ReactNode {
  return (
    <Box
      backgroundColor="brand"
      borderRadius="card"
      overflow="hidden"
      padding="gutter"
      {...boxProps}>
      <GradientFill colors={CARD_GRADIENTS[gradient]} orientation="diagonal" />
      {children}
    </Box>
  );
}
