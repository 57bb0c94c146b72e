import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  CheckMark,
  Icon,
  Pill,
  PressableBox,
  Row,
  Text,
} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Formatter} from '../../../i18n/formatter';
import type {MissedFast} from '../../../model/ramadan/missedFast';
import {
  getDayNumberInPeriod,
  type RamadanPeriod,
} from '../../../model/ramadan/period';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {formatPeriodDay} from '../period/formatPeriod';

interface FastRowProps {
  fast: MissedFast;
  period: RamadanPeriod;
  canMakeUp: boolean;
  onEdit: () => void;
  onMakeUp: () => void;
}

function describeFast(
  {reason, madeUpOn}: MissedFast,
  formatter: Formatter,
): string | null {
  if (madeUpOn !== null) {
    return formatter.t('ramadan.fast.madeUpOn', {
      date: formatter.formatDate(madeUpOn, 'withYear'),
    });
  }
  return reason && formatter.t(`ramadan.fast.reasons.${reason}`);
}

export function FastRow({
  fast,
  period,
  canMakeUp,
  onEdit,
  onMakeUp,
}: FastRowProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const title = formatPeriodDay(fast.date, period, formatter);
  const subtitle = describeFast(fast, formatter);
  const warning =
    getDayNumberInPeriod(fast.date, period) === null
      ? t('ramadan.fast.outsidePeriod')
      : null;
  return (
    <Row gap="sm" paddingVertical="xs">
      <PressableBox
        aria-label={formatter.formatList([
          title,
          subtitle,
          warning,
          t('common.edit'),
        ])}
        onPress={onEdit}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        minHeight={MIN_TOUCH_SIZE}
        paddingVertical="xs">
        <Box flex={1}>
          <Text variant="label">{title}</Text>
          {subtitle !== null && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
          {warning !== null && (
            <Text variant="caption" color="accent">
              {warning}
            </Text>
          )}
        </Box>
        {fast.madeUpOn !== null && <CheckMark isChecked />}
        {fast.madeUpOn === null && !canMakeUp && (
          <Icon icon={ChevronRight} color="textMuted" size={18} isDirectional />
        )}
      </PressableBox>
      {canMakeUp && (
        <Box maxWidth="52%">
          <Pill
            label={t('ramadan.fast.makeUp')}
            accessibilityLabel={formatter.formatList([
              t('ramadan.fast.makeUp'),
              title,
            ])}
            onPress={onMakeUp}
          />
        </Box>
      )}
    </Row>
  );
}
