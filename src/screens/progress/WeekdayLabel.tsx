import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsNarrowLayout} from '../../theme';
import {ChartText} from './ChartText';

interface WeekdayLabelProps {
  isoWeekday: number;
  isHighlighted?: boolean;
}

export function WeekdayLabel({
  isoWeekday,
  isHighlighted = false,
}: WeekdayLabelProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <ChartText color={isHighlighted ? 'primary' : 'textMuted'}>
      {isNarrow
        ? t('progress.weekdayInitials').charAt(isoWeekday - 1)
        : formatter.formatShortWeekday(isoWeekday)}
    </ChartText>
  );
}
