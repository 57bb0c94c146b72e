import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, ListGroup, Row, Text} from '../../../components';
import {useIsLargeText} from '../../../theme';

export interface Comparison {
  name: string;
  before: string;
  after: string;
}

interface ComparisonTableProps {
  groups: readonly Comparison[][];
}

export function ComparisonTable({groups}: ComparisonTableProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListGroup>
      <Box aria-hidden paddingVertical="xs">
        <ComparisonRow
          name=""
          before={t('settings.mosque.before')}
          after={t('settings.mosque.after')}
        />
      </Box>
      {groups.map((rows, index) => (
        <Box key={index} paddingVertical="sm" gap="xs">
          {rows.map(row => (
            <Box
              key={row.name}
              accessible
              role="group"
              aria-label={t('settings.mosque.comparison', {...row})}>
              <ComparisonRow {...row} />
            </Box>
          ))}
        </Box>
      ))}
    </ListGroup>
  );
}

/** With large text the name takes a line of its own. */
function ComparisonRow({name, before, after}: Comparison): ReactNode {
  const nameWidth = useIsLargeText() ? '100%' : '39%';
  const isChanged = before !== after;
  return (
    <Row flexWrap="wrap" paddingVertical="xs">
      <Box width={nameWidth}>
        {name !== '' && <Text variant="small">{name}</Text>}
      </Box>
      <Row flexGrow={1} flexBasis="60%" gap="sm">
        <Box flex={1}>
          <Text variant="small" color="textMuted">
            {before}
          </Text>
        </Box>
        <Box flex={1}>
          <Text variant="small" color={isChanged ? 'primary' : 'textMuted'}>
            {after}
          </Text>
        </Box>
      </Row>
    </Row>
  );
}
