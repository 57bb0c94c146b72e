import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  CheckMark,
  ListGroup,
  PressableBox,
  Row,
  Section,
  Text,
} from '../../components';
import {useSaveSettings} from '../../hooks/settings/useSaveSettings';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useToday';
import {
  calculateDaySchedule,
  type Madhab,
  MADHABS,
  suggestCalculationSettings,
} from '../../model/schedule';
import {useIsLargeText} from '../../theme';
import {describeSuggestion} from '../shared/describeMethod';
import type {CalculationProps} from './LocationGate';
import {PreviewLayout} from './PreviewLayout';
import {ShadowDiagram} from './ShadowDiagram';

interface MadhabCardProps extends CalculationProps {
  madhab: Madhab;
}

export function MadhabSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <PreviewLayout title={t('calculation.madhab')}>
      {calculation => (
        <>
          <Section title={t('settings.madhab.asrToday')}>
            <Box
              role="radiogroup"
              aria-label={t('calculation.madhab')}
              flexDirection={isLargeText ? 'column' : 'row'}
              gap="md">
              {MADHABS.map(madhab => (
                <MadhabCard
                  key={madhab}
                  madhab={madhab}
                  calculation={calculation}
                />
              ))}
            </Box>
          </Section>
          <SchoolExplanations />
        </>
      )}
    </PreviewLayout>
  );
}

function MadhabCard({madhab, calculation}: MadhabCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const write = useSaveSettings();
  const {location} = calculation;
  const {times} = calculateDaySchedule(useToday(), {...calculation, madhab});
  const name = t(`calculation.madhabs.${madhab}.name`);
  const time = formatter.formatTime(times.asr, location.timeZone);
  const suggestion =
    suggestCalculationSettings(location).madhab === madhab &&
    describeSuggestion(location.countryCode, formatter);
  const isSelected = madhab === calculation.madhab;
  return (
    <PressableBox
      role="radio"
      aria-label={formatter.formatList([name, time, suggestion])}
      aria-checked={isSelected}
      onPress={() => write.mutate({madhab})}
      flex={isLargeText ? undefined : 1}
      gap="sm"
      padding="md"
      borderRadius="card"
      borderWidth={1.5}
      borderColor={isSelected ? 'primary' : 'border'}
      backgroundColor="surface">
      <Row flexWrap="wrap" justifyContent="space-between">
        <Text variant="label">{name}</Text>
        <CheckMark isChecked={isSelected} />
      </Row>
      <ShadowDiagram madhab={madhab} />
      <Box>
        <Text variant="subtitle">{time}</Text>
        {suggestion !== false && (
          <Text variant="caption" color="primary">
            {suggestion}
          </Text>
        )}
      </Box>
    </PressableBox>
  );
}

function SchoolExplanations(): ReactNode {
  const {t} = useTranslation();
  return (
    <Section
      title={t('settings.madhab.explanationTitle')}
      footnote={t('settings.madhab.footnote')}>
      <ListGroup>
        {MADHABS.map(madhab => (
          <Box key={madhab} gap="xs" paddingVertical="md">
            <Text variant="label">
              {t(`settings.madhab.schools.${madhab}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`settings.madhab.explanations.${madhab}`)}
            </Text>
          </Box>
        ))}
      </ListGroup>
    </Section>
  );
}
