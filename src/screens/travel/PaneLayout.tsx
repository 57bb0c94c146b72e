import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Box, Divider} from '../../components';
import {useIsNarrowLayout} from '../../theme';
import {EstimateNotice} from './EstimateNotice';

interface PaneLayoutProps {
  /** Shown in a footer with the estimate notice. Falsy while there is no result. */
  resultAction: ReactNode;
  children: ReactNode;
}

/**
 * Gives each mode of the Travel screen its own scroll position and footer. In a narrow
 * layout the footer scrolls, since pinning it would leave little room for the result.
 */
export function PaneLayout({
  resultAction,
  children,
}: PaneLayoutProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const footer = Boolean(resultAction) && (
    <Box gap="sm" paddingHorizontal="lg" paddingVertical="sm">
      <EstimateNotice />
      {resultAction}
    </Box>
  );
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Box gap="md" paddingHorizontal="lg" paddingTop="xs" paddingBottom="sm">
          {children}
        </Box>
        {isNarrow && footer}
      </ScrollView>
      {!isNarrow && footer && (
        <>
          <Divider />
          {footer}
        </>
      )}
    </>
  );
}
