import {useNavigation} from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Card,
  IconTile,
  PressableBox,
  Row,
  Text,
} from '../../../components';
import {useSelectRamadan} from '../../../hooks/ramadan/useRamadanPeriods';
import {useFormatter} from '../../../hooks/useFormatter';
import type {FastingDay} from '../../../model/ramadan/fastingDay';
import {useIsNarrowLayout} from '../../../theme';

interface FastingDayCardProps {
  fastingDay: FastingDay;
  hijriYear: number;
  isTomorrow: boolean;
  timeZone: string;
}

export function FastingDayCard({
  fastingDay: {dayNumber, times},
  hijriYear,
  isTomorrow,
  timeZone,
}: FastingDayCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const selectRamadan = useSelectRamadan();
  const isNarrow = useIsNarrowLayout();

  function openRamadan(): void {
    selectRamadan(hijriYear);
    navigation.navigate('Ramadan');
  }

  const columns = [
    [
      t(isTomorrow ? 'ramadan.today.tomorrow' : 'ramadan.title'),
      t('ramadan.dayNumber', {day: dayNumber}),
    ],
    [t('ramadan.today.suhoor'), formatter.formatTime(times.fajr, timeZone)],
    [t('ramadan.today.iftar'), formatter.formatTime(times.maghrib, timeZone)],
  ];
  return (
    <PressableBox
      accessibilityHint={t('ramadan.today.open')}
      onPress={openRamadan}>
      <Card paddingVertical="sm">
        <Row flexWrap="wrap" minHeight={40} columnGap="md" rowGap="xs">
          {!isNarrow && <IconTile icon={MoonStar} tone="attention" />}
          {columns.map(([label, value]) => (
            <Box key={label} flexGrow={1}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="strong">{value}</Text>
            </Box>
          ))}
        </Row>
      </Card>
    </PressableBox>
  );
}
