import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footnote, ListGroup, StepperRow} from '../../../components';
import {useSaveSettings} from '../../../hooks/settings/useSaveSettings';
import {useShiftAdjustment} from '../../../hooks/settings/useShiftAdjustment';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import {
  calculateDaySchedule,
  MAX_ADJUSTMENT_MINUTES,
  PRAYERS,
} from '../../../model/schedule';
import {listAdjustedPrayers} from '../../../model/settings/adjustments';
import {DEFAULT_SETTINGS} from '../../../model/settings/settings';
import {useIsNarrowLayout} from '../../../theme';
import {PRAYER_ICONS} from '../../shared/prayerIcons';
import {describeAdjustment} from '../describeSettings';
import type {CalculationProps} from '../LocationGate';
import {PreviewLayout} from '../PreviewLayout';

export function AdjustmentSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const write = useSaveSettings();
  return (
    <PreviewLayout title={t('settings.adjustments.title')}>
      {calculation => (
        <>
          <AdjustmentSteppers calculation={calculation} />
          <Footnote
            text={t('settings.adjustments.explanation', {
              maximum: MAX_ADJUSTMENT_MINUTES,
            })}
          />
          {listAdjustedPrayers(calculation).length > 0 && (
            <Button
              label={t('settings.adjustments.reset')}
              icon={RotateCcw}
              variant="secondary"
              onPress={() =>
                write.mutate({adjustments: DEFAULT_SETTINGS.adjustments})
              }
            />
          )}
        </>
      )}
    </PreviewLayout>
  );
}

function AdjustmentSteppers({calculation}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const shift = useShiftAdjustment();
  const unadjusted = calculateDaySchedule(useToday(), {
    ...calculation,
    adjustments: undefined,
  });
  return (
    <ListGroup>
      {PRAYERS.map(prayer => {
        const minutes = calculation.adjustments?.[prayer] ?? 0;
        const time = formatter.formatShortTime(
          unadjusted.times[prayer],
          calculation.location.timeZone,
        );
        return (
          <StepperRow
            key={prayer}
            icon={isNarrow ? undefined : PRAYER_ICONS[prayer]}
            title={formatter.formatPrayerName(prayer)}
            subtitle={
              minutes === 0
                ? undefined
                : t('settings.adjustments.unadjusted', {time})
            }
            value={minutes}
            valueLabel={describeAdjustment(minutes, formatter)}
            minimum={-MAX_ADJUSTMENT_MINUTES}
            maximum={MAX_ADJUSTMENT_MINUTES}
            onChange={value =>
              shift.mutate({prayer, deltaMinutes: value - minutes})
            }
          />
        );
      })}
    </ListGroup>
  );
}
