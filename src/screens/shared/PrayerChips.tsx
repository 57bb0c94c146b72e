import type {ReactNode} from 'react';
import {Box, Row, ToggleChip} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {type Prayer, PRAYERS} from '../../model/schedule';
import {useIsNarrowLayout} from '../../theme';
import {PRAYER_ICONS} from './prayerIcons';

interface PrayerChipsProps {
  selectedPrayers: readonly Prayer[];
  /** Read after each prayer's name, where a screen has several sets of chips. */
  accessibilityContext?: string;
  onToggle: (prayer: Prayer) => void;
}

export function PrayerChips({
  selectedPrayers,
  accessibilityContext,
  onToggle,
}: PrayerChipsProps): ReactNode {
  const formatter = useFormatter();
  const minChipWidth = useIsNarrowLayout() ? '30%' : '18.5%';
  return (
    <Row flexWrap="wrap" gap="xs">
      {PRAYERS.map(prayer => {
        const name = formatter.formatPrayerName(prayer);
        return (
          <Box key={prayer} flexGrow={1} minWidth={minChipWidth}>
            <ToggleChip
              label={name}
              accessibilityLabel={formatter.formatList([
                name,
                accessibilityContext,
              ])}
              icon={PRAYER_ICONS[prayer]}
              isSelected={selectedPrayers.includes(prayer)}
              onPress={() => onToggle(prayer)}
            />
          </Box>
        );
      })}
    </Row>
  );
}
