import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Box} from './Box';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Text} from './Text';
import type {Tone} from './tone';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, or under the title when both do not fit on one line. */
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
}

export function getRowLabel({title, subtitle, value}: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

/** The layout that ListRow, SwitchRow and RadioRow share. */
export function RowContent({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md" minHeight={52} paddingVertical="sm">
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row
        flex={1}
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="sm">
        <Box flexShrink={1} maxWidth="100%">
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Box>
        {Boolean(value) && (
          <Text variant="small" color="textMuted">
            {value}
          </Text>
        )}
      </Row>
      {trailing}
    </Row>
  );
}
