import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Box, Button, Footnote} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Formatter} from '../../../i18n/formatter';
import type {LocalDate} from '../../../model/calendar/localDate';
import {
  calculateDaySchedule,
  type CalculationSettings,
  getMethodParameters,
  type MosqueFit,
  PRAYERS,
} from '../../../model/schedule';
import {listAdjustedPrayers} from '../../../model/settings/adjustments';
import {describeMethod} from '../../shared/describeMethod';
import {
  describeHighLatitudeRule,
  describePrayerCount,
} from '../describeSettings';
import {type Comparison, ComparisonTable} from './ComparisonTable';
import {IshaIntervalSwitch} from './IshaIntervalSwitch';

interface FitSheetProps {
  date: LocalDate;
  current: CalculationSettings;
  /** Null hides the sheet. */
  fit: MosqueFit | null;
  onChange: (fit: MosqueFit) => void;
  onApply: (settings: CalculationSettings) => void;
  onClose: () => void;
}

/** Two groups of rows: the five times on `date`, then the settings. */
function compareSettings(
  date: LocalDate,
  current: CalculationSettings,
  fit: CalculationSettings,
  formatter: Formatter,
): Comparison[][] {
  const {t} = formatter;
  const createRow = (
    name: string,
    describeValue: (settings: CalculationSettings) => string,
  ): Comparison => ({
    name,
    before: describeValue(current),
    after: describeValue(fit),
  });
  const timeRows = PRAYERS.map(prayer =>
    createRow(formatter.formatPrayerName(prayer), settings =>
      formatter.formatTime(
        calculateDaySchedule(date, settings).times[prayer],
        settings.location.timeZone,
      ),
    ),
  );
  const settingRows = [
    createRow(t('settings.mosque.method'), settings =>
      settings.method === 'Custom'
        ? describeMethod(getMethodParameters(settings), formatter)
        : t(`calculation.methods.${settings.method}.shortName`),
    ),
    createRow(t('calculation.madhab'), ({madhab}) =>
      t(`calculation.madhabs.${madhab}.name`),
    ),
    createRow(t('settings.mosque.adjustments'), settings =>
      describePrayerCount(listAdjustedPrayers(settings).length, formatter),
    ),
  ];
  if (current.highLatitudeRule !== fit.highLatitudeRule) {
    settingRows.push(
      createRow(t('settings.highLatitude.title'), settings =>
        describeHighLatitudeRule(settings, formatter),
      ),
    );
  }
  return [timeRows, settingRows];
}

export function FitSheet({
  date,
  current,
  fit,
  onChange,
  onApply,
  onClose,
}: FitSheetProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <BottomSheet
      isVisible={fit !== null}
      icon={WandSparkles}
      title={t('settings.mosque.resultTitle')}
      subtitle={formatter.formatDate(date, 'withYear')}
      onClose={onClose}>
      {fit !== null && (
        <>
          <IshaIntervalSwitch fit={fit} onChange={onChange} />
          <ComparisonTable
            groups={compareSettings(date, current, fit.settings, formatter)}
          />
          <Box gap="sm">
            <Button
              label={t('settings.mosque.apply')}
              onPress={() => onApply(fit.settings)}
            />
            <Footnote text={t('settings.mosque.replaces')} />
          </Box>
        </>
      )}
    </BottomSheet>
  );
}
