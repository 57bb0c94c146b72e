import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native-gesture-handler';
import {Box, CheckMark, Icon, Row, Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {PrayerLog} from '../../model/logging/prayerLog';
import type {PrayerOccurrence} from '../../model/schedule';
import {useIsNarrowLayout} from '../../theme';
import {PRAYER_ICONS} from '../shared/prayerIcons';

interface PrayerRowProps {
  occurrence: PrayerOccurrence;
  iqamaAt: Date | undefined;
  timeZone: string;
  log: PrayerLog | undefined;
  isLoading: boolean;
  isEstimated: boolean;
  isNext: boolean;
  hasStarted: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

const MIN_WIDTH_FOR_COLUMNS_POINTS = 270;
const STATUS_KEYS = {
  onTime: 'today.prayed',
  late: 'today.prayedLate',
  none: 'today.notLogged',
} as const;

export function PrayerRow({
  occurrence: {prayer, date, startsAt},
  iqamaAt,
  timeZone,
  log,
  isLoading,
  isEstimated,
  isNext,
  hasStarted,
  onPress,
  onLongPress,
}: PrayerRowProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isStacked = useIsNarrowLayout(MIN_WIDTH_FOR_COLUMNS_POINTS);
  const name = formatter.formatPrayerName(prayer, date);
  const time = formatter.formatTime(startsAt, timeZone);
  // A no-break space holds the line's height until the logs arrive.
  const status = isLoading ? '\u00a0' : t(STATUS_KEYS[log?.timing ?? 'none']);
  const iqama =
    iqamaAt &&
    t('today.iqamaAt', {time: formatter.formatShortTime(iqamaAt, timeZone)});
  const hasNote = Boolean(log?.note);
  const isDisabled = isLoading || !hasStarted;
  return (
    <Pressable
      role="button"
      // Gesture Handler's Pressable does not convert aria-* props for the native view.
      accessibilityLabel={formatter.formatList([
        name,
        status,
        time,
        iqama,
        isEstimated && t('today.estimate.label'),
        hasNote && t('today.hasNote'),
      ])}
      accessibilityState={{disabled: isDisabled}}
      accessibilityActions={
        isDisabled ? [] : [{name: 'longpress', label: t('common.edit')}]
      }
      onAccessibilityAction={onLongPress}
      disabled={isDisabled}
      // TalkBack and keyboard presses arrive at (0, 0), which is outside the row without hitSlop.
      hitSlop={1}
      onPress={onPress}
      onLongPress={onLongPress}>
      {({pressed}) => (
        <Row
          gap="md"
          minHeight={64}
          paddingHorizontal="md"
          paddingVertical="sm"
          borderRadius="control"
          backgroundColor={isNext || pressed ? 'surfaceTint' : 'transparent'}>
          <Icon icon={PRAYER_ICONS[prayer]} size={22} />
          <Row
            flex={1}
            flexDirection={isStacked ? 'column' : 'row'}
            alignItems={isStacked ? 'flex-start' : 'center'}
            justifyContent="space-between"
            columnGap="sm">
            <Box flexShrink={1}>
              <Text variant="label">{name}</Text>
              <Row gap="xs">
                <Text variant="caption" color={log ? 'primary' : 'textMuted'}>
                  {status}
                </Text>
                {hasNote && <Icon icon={StickyNote} size={12} />}
              </Row>
            </Box>
            <Box alignItems={isStacked ? 'flex-start' : 'flex-end'}>
              <Text variant="strong">{isEstimated ? `${time}*` : time}</Text>
              {iqama && (
                <Text variant="caption" color="textMuted">
                  {iqama}
                </Text>
              )}
            </Box>
          </Row>
          <CheckMark isChecked={log !== undefined} isDashed={!hasStarted} />
        </Row>
      )}
    </Pressable>
  );
}
