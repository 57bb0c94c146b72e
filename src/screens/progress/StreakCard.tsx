import CirclePause from 'lucide-react-native/icons/circle-pause';
import Sprout from 'lucide-react-native/icons/sprout';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  Box,
  GradientCard,
  Icon,
  Pill,
  ProgressRing,
  Row,
  Text,
} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {
  countMarks,
  hasMark,
  listUnloggedPrayers,
  type MarkedDay,
} from '../../model/progress/completion';
import type {Streaks} from '../../model/progress/streak';
import {PRAYERS} from '../../model/schedule';
import {getMaxFontScale, useIsNarrowLayout} from '../../theme';
import {ChartText} from './ChartText';

interface StreakCardProps {
  streaks: Streaks;
  currentDay: MarkedDay;
}

/** Fits the headline's longest word. With enlarged text, the ring wraps below it. */
const MIN_HEADLINE_WIDTH_POINTS = 110;

/** Leads with the streak, or with the day's count while there is no streak. */
export function StreakCard({streaks, currentDay}: StreakCardProps): ReactNode {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const {fontScale} = useWindowDimensions();
  const textScale = Math.min(fontScale, getMaxFontScale('subtitle'));
  const hasStreak = streaks.currentDays > 0;
  const badges = <StreakBadges {...streaks} />;
  return (
    <GradientCard gap="md">
      <Row gap="md" flexWrap="wrap">
        <Box flex={1} minWidth={MIN_HEADLINE_WIDTH_POINTS * textScale} gap="sm">
          {hasStreak ? (
            <StreakHeadline dayCount={streaks.currentDays} />
          ) : (
            <Text role="heading" variant="subtitle" color="onSky">
              {describeDay(currentDay, formatter)}
            </Text>
          )}
          {!isNarrow && badges}
        </Box>
        <DayRing day={currentDay} />
      </Row>
      {isNarrow && badges}
      <Text variant="caption" color="onSky">
        {describeNextStep(currentDay, hasStreak, formatter)}
      </Text>
    </GradientCard>
  );
}

function describeDay(day: MarkedDay, {t}: Formatter): string {
  if (hasMark(day, 'paused')) {
    return t('progress.pause.active');
  }
  const {loggedCount} = countMarks([day]);
  return loggedCount === 0
    ? t('progress.streak.newDay')
    : t('progress.streak.loggedToday', {count: loggedCount});
}

function describeNextStep(
  day: MarkedDay,
  hasStreak: boolean,
  formatter: Formatter,
): string {
  const {t} = formatter;
  if (hasMark(day, 'paused')) {
    return t(hasStreak ? 'progress.streak.kept' : 'progress.streak.excluded');
  }
  const unloggedPrayers = listUnloggedPrayers(day);
  if (unloggedPrayers.length === 0) {
    return t('progress.streak.complete');
  }
  if (unloggedPrayers.length === PRAYERS.length) {
    return t('progress.streak.logAllFive');
  }
  const prayerNames = unloggedPrayers.map(prayer =>
    formatter.formatPrayerName(prayer, day.date),
  );
  return t('progress.streak.remaining', {
    prayers: formatter.formatList(prayerNames),
  });
}

function StreakHeadline({dayCount}: {dayCount: number}): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const title = t('progress.streak.current');
  return (
    <Box
      accessible
      role="heading"
      aria-label={formatter.formatList([
        title,
        t('progress.days', {count: dayCount}),
      ])}>
      <Text variant="small" color="onSkyMuted">
        {title}
      </Text>
      <Row alignItems="baseline" flexWrap="wrap" columnGap="sm">
        <Text variant="display" color="onSky">
          {formatter.formatNumber(dayCount)}
        </Text>
        <Text variant="label" color="onSky">
          {t('progress.streak.unit', {count: dayCount})}
        </Text>
      </Row>
    </Box>
  );
}

function StreakBadges({currentDays, bestDays}: Streaks): ReactNode {
  const {t} = useTranslation();
  return (
    <Row flexWrap="wrap" gap="xs">
      {currentDays === 0 && (
        <Pill
          tone="sky"
          label={t('progress.streak.currentBadge', {
            days: t('progress.days', {count: currentDays}),
          })}
        />
      )}
      {bestDays > 0 && (
        <Pill
          tone="sky"
          label={t('progress.streak.bestBadge', {
            days: t('progress.days', {count: bestDays}),
          })}
        />
      )}
    </Row>
  );
}

function DayRing({day}: {day: MarkedDay}): ReactNode {
  const {t} = useTranslation();
  const {loggedCount} = countMarks([day]);
  return (
    <ProgressRing
      fraction={loggedCount / PRAYERS.length}
      size={100}
      strokeWidth={9}>
      {loggedCount === 0 ? (
        <Icon
          icon={hasMark(day, 'paused') ? CirclePause : Sprout}
          color="goldSoft"
          size={32}
        />
      ) : (
        <Box accessible>
          <ChartText variant="strong" color="onSky">
            {t('progress.fraction', {part: loggedCount, total: PRAYERS.length})}
          </ChartText>
          <ChartText color="onSky">{t('progress.streak.today')}</ChartText>
        </Box>
      )}
    </ProgressRing>
  );
}
