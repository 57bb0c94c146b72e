import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  SegmentedControl,
  useDiscardConfirmation,
} from '../../../components';
import {useSaveIqama} from '../../../hooks/settings/useSaveIqama';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import type {IqamaOffset} from '../../../model/schedule';
import {
  convertDraftToOffset,
  IQAMA_MODES,
  type IqamaDraft,
} from '../../../model/settings/iqamaDraft';
import {
  findIqamaFallback,
  type IqamaPrayer,
  listIqamaDays,
} from '../../../model/settings/iqamaWeek';
import {DateTimeField} from '../../shared/DateTimeField';
import type {CalculationProps} from '../LocationGate';
import {FallbackBanner} from './FallbackBanner';
import {OffsetField} from './OffsetField';

interface IqamaFormProps extends CalculationProps {
  prayer: IqamaPrayer;
  initialDraft: IqamaDraft;
  onSaved: () => void;
}

interface IqamaPreviewProps extends CalculationProps {
  prayer: IqamaPrayer;
  offset: IqamaOffset | null;
}

export function IqamaForm({
  prayer,
  calculation,
  initialDraft,
  onSaved,
}: IqamaFormProps): ReactNode {
  const {t} = useTranslation();
  const write = useSaveIqama();
  const {control, formState} = useForm({defaultValues: initialDraft});
  const mode = useController({control, name: 'mode'}).field;
  const minutesAfter = useController({control, name: 'minutesAfter'}).field;
  const fixedTime = useController({control, name: 'fixedTime'}).field;
  useDiscardConfirmation(formState.isDirty);
  const offset = convertDraftToOffset(prayer, {
    mode: mode.value,
    minutesAfter: minutesAfter.value,
    fixedTime: fixedTime.value,
  });
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('settings.iqama.mode')}
        options={IQAMA_MODES.map(value => ({
          value,
          label: t(`settings.iqama.modes.${value}`),
        }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'fixed' && (
        <DateTimeField
          mode="time"
          label={t('settings.iqama.fixedTime')}
          value={fixedTime.value}
          initialValue={fixedTime.value}
          onChange={fixedTime.onChange}
        />
      )}
      {mode.value !== 'none' && (
        <OffsetField
          minutes={minutesAfter.value}
          isFallback={mode.value === 'fixed'}
          onChange={minutesAfter.onChange}
        />
      )}
      <IqamaPreview prayer={prayer} offset={offset} calculation={calculation} />
      <Button
        label={t('common.save')}
        onPress={() => write.mutate({prayer, offset}, {onSuccess: onSaved})}
      />
    </>
  );
}

/** The next adhan and iqama under the unsaved `offset`. */
function IqamaPreview({
  prayer,
  offset,
  calculation,
}: IqamaPreviewProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const offsets = useConfiguration()
    .iqamaOffsets.filter(row => row.prayer !== prayer)
    .concat(offset ?? []);
  const days = listIqamaDays(prayer, offsets, useToday(), calculation);
  const fallback = offset && findIqamaFallback(offset, days);
  const {timeZone} = calculation.location;
  if (fallback) {
    return <FallbackBanner fallback={fallback} timeZone={timeZone} />;
  }

  const [{date, adhanAt, iqama}] = days;
  const adhan = formatter.formatTime(adhanAt, timeZone);
  return (
    <Banner
      icon={Clock}
      tone="positive"
      title={
        iqama
          ? t('today.iqamaAt', {
              time: formatter.formatTime(iqama.startsAt, timeZone),
            })
          : t('settings.iqama.noIqama')
      }
      message={t('settings.iqama.adhanOn', {
        adhan,
        date: formatter.formatDate(date),
      })}
    />
  );
}
