import type {ComponentProps, ReactNode} from 'react';
import {Text} from '../../components';

const MAX_FONT_SCALE = 1.3;

/** A label inside a graphic, which has no room for the largest text sizes. */
export function ChartText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="micro"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
