import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  GradientCard,
  Icon,
  Pill,
  ProgressRing,
  Row,
  Text,
} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import {
  getDayNumberInPeriod,
  getRamadanStatus,
  type RamadanPeriod,
} from '../../../model/ramadan/period';
import {AdjustDatesSheet} from './AdjustDatesSheet';
import {formatPeriodRange} from './formatPeriod';

interface CoverageCardProps {
  caption: string;
  icon: LucideIcon;
  period: RamadanPeriod;
}

/** States the dates that a section covers. The ring shows how much of the month has passed. */
export function CoverageCard({
  caption,
  icon,
  period,
}: CoverageCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const dayNumber = getDayNumberInPeriod(useToday(), period) ?? 0;
  return (
    <GradientCard gradient="night" gap="xs" paddingTop="lg" paddingBottom="sm">
      <Row gap="md">
        <Box flex={1} gap="xxs">
          <Text variant="caption" color="onSkyMuted">
            {caption}
          </Text>
          <Text role="heading" variant="subtitle" color="onSky">
            {t('ramadan.periodName', {year: period.hijriYear})}
          </Text>
          <Text variant="small" color="onSkyMuted">
            {formatPeriodRange(period, formatter)}
          </Text>
        </Box>
        <ProgressRing
          fraction={dayNumber / period.length}
          size={60}
          strokeWidth={5}>
          <Icon icon={icon} color="goldSoft" size={24} />
        </ProgressRing>
      </Row>
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="sm">
        <Pill
          label={t(`ramadan.status.${getRamadanStatus(period)}`)}
          tone="gold"
        />
        <Pill
          label={t('ramadan.adjust.title')}
          icon={CalendarDays}
          tone="sky"
          onPress={() => setIsAdjusting(true)}
        />
      </Row>
      <AdjustDatesSheet
        isVisible={isAdjusting}
        period={period}
        onClose={() => setIsAdjusting(false)}
      />
    </GradientCard>
  );
}
