import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface FootnoteProps {
  text: string;
  icon?: LucideIcon;
}

export function Footnote({text, icon}: FootnoteProps): ReactNode {
  return (
    <Row justifyContent="center" gap="sm">
      {icon && <Icon icon={icon} color="textMuted" size={14} />}
      <Text
        variant="caption"
        color="textMuted"
        align={icon ? 'start' : 'center'}>
        {text}
      </Text>
    </Row>
  );
}
