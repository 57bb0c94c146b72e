import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Box, IconTile, Row, Text} from '../../components';

interface TopicRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

export function TopicRow({icon, title, body}: TopicRowProps): ReactNode {
  return (
    <Box gap="sm" paddingVertical="lg">
      <Row gap="md">
        <IconTile icon={icon} />
        <Text role="heading" variant="label">
          {title}
        </Text>
      </Row>
      <Text color="textMuted">{body}</Text>
    </Box>
  );
}
