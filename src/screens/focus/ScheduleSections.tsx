import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  ListGroup,
  Section,
  StepperRow,
  Text,
  ToggleChip,
} from '../../components';
import type {FocusConfigEditor} from '../../hooks/focus/useFocusConfigEditor';
import {useFormatter} from '../../hooks/useFormatter';
import {hasZeroLengthWindow, MAX_FOCUS_MARGIN_MINUTES} from '../../model/focus';
import {toggleSelection} from '../../model/input/selection';
import {PRAYERS} from '../../model/schedule';
import {useIsNarrowLayout} from '../../theme';
import {PRAYER_ICONS} from '../shared/prayerIcons';
import {WeekdayPicker} from '../shared/WeekdayPicker';

const MARGIN_FIELDS = ['beforeMin', 'afterMin'] as const;

/** The prayers, days and margins that determine the windows. */
export function ScheduleSections({
  config,
  updateConfig,
}: FocusConfigEditor): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      <Section title={t('focus.prayers.title')}>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          justifyContent="space-between"
          gap="xs">
          {PRAYERS.map(prayer => (
            <Box
              key={prayer}
              flexGrow={isNarrow ? 1 : 0}
              minWidth={isNarrow ? '32%' : '18.5%'}>
              <ToggleChip
                icon={PRAYER_ICONS[prayer]}
                label={formatter.formatPrayerName(prayer)}
                isSelected={config.prayers.includes(prayer)}
                onPress={() =>
                  updateConfig({
                    prayers: toggleSelection(PRAYERS, config.prayers, prayer),
                  })
                }
              />
            </Box>
          ))}
        </Box>
        {config.prayers.length === 0 && (
          <SectionWarning text={t('focus.prayers.empty')} />
        )}
      </Section>
      <Section title={t('focus.days.title')}>
        <WeekdayPicker
          days={config.days}
          onChange={days => updateConfig({days})}
        />
        {config.days.length === 0 && (
          <SectionWarning text={t('focus.days.empty')} />
        )}
      </Section>
      <Section title={t('focus.margins.title')}>
        <ListGroup>
          {MARGIN_FIELDS.map(field => (
            <StepperRow
              key={field}
              title={t(`focus.margins.${field}`)}
              value={config[field]}
              valueLabel={formatter.formatMinutes(config[field])}
              minimum={0}
              maximum={MAX_FOCUS_MARGIN_MINUTES}
              onChange={minutes => updateConfig({[field]: minutes})}
            />
          ))}
        </ListGroup>
        {hasZeroLengthWindow(config) && (
          <SectionWarning text={t('focus.margins.empty')} />
        )}
      </Section>
    </>
  );
}

function SectionWarning({text}: {text: string}): ReactNode {
  return (
    <Box paddingHorizontal="xs">
      <Text variant="small" color="accent">
        {text}
      </Text>
    </Box>
  );
}
