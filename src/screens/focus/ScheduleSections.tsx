import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, ListGroup, Section, StepperRow, Text} from '../../components';
import type {FocusConfigEditor} from '../../hooks/focus/useFocusConfigEditor';
import {useFormatter} from '../../hooks/useFormatter';
import {hasZeroLengthWindow, MAX_FOCUS_MARGIN_MINUTES} from '../../model/focus';
import {toggleSelection} from '../../model/input/selection';
import {PRAYERS} from '../../model/schedule';
import {PrayerChips} from '../shared/PrayerChips';
import {WeekdayPicker} from '../shared/WeekdayPicker';

const MARGIN_FIELDS = ['beforeMin', 'afterMin'] as const;

/** The prayers, days and margins that determine the windows. */
export function ScheduleSections({
  config,
  updateConfig,
}: FocusConfigEditor): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <Section title={t('focus.prayers.title')}>
        <PrayerChips
          selectedPrayers={config.prayers}
          onToggle={prayer =>
            updateConfig({
              prayers: toggleSelection(PRAYERS, config.prayers, prayer),
            })
          }
        />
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
