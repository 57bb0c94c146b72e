import type {ReactNode} from 'react';
import {Box} from './Box';
import {Text} from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({title, footnote, children}: SectionProps): ReactNode {
  return (
    <Box gap="sm" marginTop="xs">
      <Box paddingHorizontal="xs">
        <Text role="heading" variant="small" color="textMuted">
          {title}
        </Text>
      </Box>
      {children}
      {footnote !== undefined && (
        <Box paddingHorizontal="xs">
          <Text variant="caption" color="textMuted">
            {footnote}
          </Text>
        </Box>
      )}
    </Box>
  );
}
