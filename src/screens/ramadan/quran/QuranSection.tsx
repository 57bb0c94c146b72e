import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Footnote,
  ListGroup,
  ListRow,
  StatusMessage,
} from '../../../components';
import {useReuseReadingBlocks} from '../../../hooks/ramadan/useReadingBlockWrites';
import {useNotificationPermission} from '../../../hooks/reminders/useNotificationPermission';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Formatter} from '../../../i18n/formatter';
import {DAYS_PER_WEEK} from '../../../model/calendar/localDate';
import type {RamadanPeriod} from '../../../model/ramadan/period';
import {
  filterBlocksByYear,
  findReusableYear,
  type ReadingBlock,
  sumWeeklyMinutes,
} from '../../../model/ramadan/readingBlock';
import {NotificationPermissionBanner} from '../../reminders/NotificationPermissionBanner';
import {CoverageCard} from '../period/CoverageCard';
import {ReadingBlockSheet} from './ReadingBlockSheet';

interface QuranSectionProps {
  /** The current or next period. */
  period: RamadanPeriod;
}

function describeDays(days: readonly number[], formatter: Formatter): string {
  return days.length === DAYS_PER_WEEK
    ? formatter.t('common.everyDay')
    : formatter.formatList(days.map(day => formatter.formatShortWeekday(day)));
}

export function QuranSection({period}: QuranSectionProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [editedBlock, setEditedBlock] = useState<ReadingBlock | null>(null);
  const {readingBlocks, calculation} = useConfiguration();
  const blocks = filterBlocksByYear(readingBlocks, period.hijriYear);
  return (
    <>
      <CoverageCard
        caption={t('ramadan.quran.coverage')}
        icon={BookOpen}
        period={period}
      />
      <NotificationPermissionBanner />
      {calculation === null && <NoLocationBanner />}
      {blocks.length === 0 ? (
        <NoBlocksMessage hijriYear={period.hijriYear} />
      ) : (
        <>
          <ListGroup>
            {blocks.map(block => (
              <ListRow
                key={block.id}
                icon={BookOpen}
                title={formatter.formatClockTime(block.time)}
                subtitle={describeDays(block.days, formatter)}
                value={formatter.formatDuration(block.durationMin)}
                onPress={() => setEditedBlock(block)}
              />
            ))}
          </ListGroup>
          <Footnote
            text={t('ramadan.quran.weeklyTotal', {
              duration: formatter.formatDuration(sumWeeklyMinutes(blocks)),
            })}
          />
        </>
      )}
      <ReadingBlockSheet
        draft={editedBlock}
        onClose={() => setEditedBlock(null)}
      />
    </>
  );
}

function NoLocationBanner(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon={MapPin}
      title={t('ramadan.quran.noLocation')}
      actions={[
        {
          label: t('today.setLocation'),
          onPress: () => navigation.navigate('LocationSettings'),
        },
      ]}
    />
  );
}

function NoBlocksMessage({hijriYear}: {hijriYear: number}): ReactNode {
  const {t} = useTranslation();
  const reuseWrite = useReuseReadingBlocks();
  const {ensurePermission} = useNotificationPermission();
  const year = findReusableYear(useConfiguration().readingBlocks, hijriYear);

  async function reuseBlocks(): Promise<void> {
    await ensurePermission();
    reuseWrite.mutate(hijriYear);
  }

  return (
    <StatusMessage
      icon={BookOpen}
      title={t('ramadan.quran.empty')}
      message={t('ramadan.quran.description')}
      actions={
        year === null
          ? undefined
          : [
              {
                label: t('ramadan.quran.reuse', {year}),
                variant: 'secondary',
                onPress: reuseBlocks,
              },
            ]
      }
    />
  );
}
