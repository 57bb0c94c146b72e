import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, FieldLayout, ToggleChip} from '../../../components';
import {
  MISSED_FAST_REASONS,
  type MissedFast,
} from '../../../model/ramadan/missedFast';
import {Grid} from '../Grid';

interface ReasonFieldProps {
  reason: MissedFast['reason'];
  onChange: (reason: MissedFast['reason']) => void;
}

/** Pressing the selected reason clears it. */
export function ReasonField({reason, onChange}: ReasonFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <FieldLayout label={t('ramadan.fast.reason')}>
      <Box role="radiogroup" aria-label={t('ramadan.fast.reason')}>
        <Grid
          columnCount={2}
          gap="sm"
          cells={MISSED_FAST_REASONS.map(option => (
            <ToggleChip
              key={option}
              role="radio"
              label={t(`ramadan.fast.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => onChange(option === reason ? null : option)}
            />
          ))}
        />
      </Box>
    </FieldLayout>
  );
}
