import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Box} from './Box';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface FieldLayoutProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above an input and its error below. */
export function FieldLayout({
  label,
  error,
  children,
}: FieldLayoutProps): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  return (
    <Box gap="xs">
      {label !== undefined && (
        <Text variant="small" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Row gap="sm" alignItems="flex-start" paddingTop="xxs">
          <Box paddingTop="xxs">
            <Icon icon={CircleAlert} color="danger" size={14} />
          </Box>
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        </Row>
      )}
    </Box>
  );
}
