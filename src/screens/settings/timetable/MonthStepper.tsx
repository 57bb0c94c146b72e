import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, IconButton, Row, Text} from '../../../components';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import {addDays, type LocalDate} from '../../../model/calendar/localDate';
import {getHijriDate} from '../../../model/ramadan/period';
import {getMonthStart} from '../../../model/settings/timetable';
import {describeHijriMonth} from '../describeSettings';
import {MAX_HEADER_FONT_SCALE} from './TableColumns';

interface MonthStepperProps {
  monthStart: LocalDate;
  onChange: (monthStart: LocalDate) => void;
}

export function MonthStepper({
  monthStart,
  onChange,
}: MonthStepperProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {adjustedRamadans} = useConfiguration();
  const nextMonthStart = getMonthStart(monthStart, 1);
  const first = getHijriDate(monthStart, adjustedRamadans);
  const last = getHijriDate(addDays(nextMonthStart, -1), adjustedRamadans);
  const start =
    first.year === last.year
      ? formatter.formatHijriMonth(first.month)
      : describeHijriMonth(first, formatter);
  const end = describeHijriMonth(last, formatter);
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('settings.timetable.previousMonth')}
        isDirectional
        onPress={() => onChange(getMonthStart(monthStart, -1))}
      />
      <Box flex={1} aria-live="polite">
        <Text
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {formatter.formatDate(monthStart, 'monthAndYear')}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {first.month === last.month
            ? end
            : t('settings.timetable.hijriRange', {start, end})}
        </Text>
      </Box>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('settings.timetable.nextMonth')}
        isDirectional
        onPress={() => onChange(nextMonthStart)}
      />
    </Row>
  );
}
