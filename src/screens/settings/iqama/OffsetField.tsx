import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Row, StepperRow, Text, ToggleChip} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {MAX_IQAMA_OFFSET_MINUTES} from '../../../model/schedule';

interface OffsetFieldProps {
  minutes: number;
  /** Whether the offset applies only on days when a fixed time cannot. */
  isFallback: boolean;
  onChange: (minutes: number) => void;
}

const PRESET_MINUTES = [5, 10, 15, 20, 30];

export function OffsetField({
  minutes,
  isFallback,
  onChange,
}: OffsetFieldProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <Card padding="md" paddingTop="none">
      <StepperRow
        title={t(
          `settings.iqama.${isFallback ? 'fallbackMinutes' : 'minutesAfter'}`,
        )}
        value={minutes}
        valueLabel={t('settings.iqama.shortMinutes', {minutes})}
        minimum={0}
        maximum={MAX_IQAMA_OFFSET_MINUTES}
        onChange={onChange}
      />
      {isFallback ? (
        <Text variant="caption" color="textMuted">
          {t('settings.iqama.fallbackFootnote')}
        </Text>
      ) : (
        <Row gap="xs">
          {PRESET_MINUTES.map(preset => (
            <Row key={preset} flex={1}>
              <ToggleChip
                role="radio"
                label={formatter.formatNumber(preset)}
                accessibilityLabel={formatter.formatMinutes(preset)}
                isSelected={preset === minutes}
                onPress={() => onChange(preset)}
              />
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}
