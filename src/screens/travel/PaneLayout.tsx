import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Box} from '../../components';
import {EstimateNotice} from './EstimateNotice';

interface PaneLayoutProps {
  /** Pinned below the content with the estimate notice, while a result is shown. */
  resultAction: ReactNode;
  children: ReactNode;
}

/** Gives each mode of the Travel screen its own scroll position and footer. */
export function PaneLayout({
  resultAction,
  children,
}: PaneLayoutProps): ReactNode {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Box gap="md" padding="lg" paddingTop="xs">
          {children}
        </Box>
      </ScrollView>
      {Boolean(resultAction) && (
        <Box gap="sm" paddingHorizontal="lg" paddingVertical="sm">
          <EstimateNotice />
          {resultAction}
        </Box>
      )}
    </>
  );
}
