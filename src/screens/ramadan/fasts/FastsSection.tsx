import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Footnote,
  ListGroup,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import {useSaveMissedFast} from '../../../hooks/ramadan/useFastLedger';
import type {LocalDate} from '../../../model/calendar/localDate';
import {countFasts, findMissedDateError} from '../../../model/ramadan/ledger';
import {createFastDraft} from '../../../model/ramadan/missedFast';
import {
  getRamadanEnd,
  isRamadanNear,
  type RamadanPeriod,
} from '../../../model/ramadan/period';
import {showToast} from '../../../stores/toastStore';
import type {LedgerProps} from '../ledgerProps';
import {ActivePeriodBanner} from '../period/ActivePeriodBanner';
import {CalendarCard} from './CalendarCard';
import type {FastFormRequest} from './FastForm';
import {FastRow} from './FastRow';
import {FastSheet} from './FastSheet';
import {SummaryCard} from './SummaryCard';

interface FastsSectionProps extends LedgerProps {
  activePeriod: RamadanPeriod;
}

export function FastsSection({
  activePeriod,
  ...ledgerProps
}: FastsSectionProps): ReactNode {
  const {t} = useTranslation();
  const saveWrite = useSaveMissedFast();
  const [request, setRequest] = useState<FastFormRequest | null>(null);
  const {period, ledger} = ledgerProps;
  const {hijriYear} = period;
  const fasts = ledger.fasts.filter(fast => fast.hijriYear === hijriYear);
  const hasEnded = getRamadanEnd(period) < ledger.today;

  function recordDate(date: LocalDate): void {
    const draft = createFastDraft(hijriYear, date);
    if (findMissedDateError(draft, ledger) === 'future') {
      showToast({message: t('ramadan.fast.dateErrors.future'), tone: 'error'});
    } else {
      saveWrite.mutate(draft);
    }
  }

  return (
    <>
      {activePeriod.hijriYear !== hijriYear &&
        isRamadanNear(ledger.today, activePeriod) && (
          <ActivePeriodBanner period={activePeriod} today={ledger.today} />
        )}
      <SummaryCard {...ledgerProps} counts={countFasts(fasts)} />
      <CalendarCard
        {...ledgerProps}
        onRecord={recordDate}
        onEdit={fast => setRequest({mode: 'edit', fast})}
      />
      {fasts.length > 0 && (
        <ListGroup>
          {fasts.map(fast => (
            <FastRow
              key={fast.id}
              fast={fast}
              period={period}
              canMakeUp={hasEnded && fast.madeUpOn === null}
              onEdit={() => setRequest({mode: 'edit', fast})}
              onMakeUp={() => setRequest({mode: 'makeUp', fast})}
            />
          ))}
        </ListGroup>
      )}
      {fasts.length > 0 && !hasEnded && (
        <Footnote text={t('ramadan.fast.makeUpLater')} />
      )}
      <FastSheet
        {...ledgerProps}
        request={request}
        onClose={() => setRequest(null)}
      />
    </>
  );
}

export function FastsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Box gap="md">
        <SkeletonBlock height={92} borderRadius="card" />
        <SkeletonBlock height={340} borderRadius="card" />
      </Box>
    </Skeleton>
  );
}
