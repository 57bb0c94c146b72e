import {type ReactNode, useState} from 'react';
import {useLogPrayer, useRecentLogs} from '../../hooks/logging/usePrayerLogs';
import {useConfiguration} from '../../hooks/useConfiguration';
import {
  findLog,
  type LogDetails,
  type PrayerKey,
} from '../../model/logging/prayerLog';
import {isDatePaused} from '../../model/progress/trackingPause';
import {findCurrentPrayer} from '../../model/schedule';
import {EndFocusOffer} from '../focus/EndFocusOffer';
import {CheckInCard} from '../reminders/CheckInCard';
import type {TodayProps} from '../shared/todayProps';
import {DayCard} from './DayCard';
import {LastNightIshaCard} from './LastNightIshaCard';
import {LogSheet} from './LogSheet';
import {RemoveLogDialog} from './RemoveLogDialog';

/** Every way to log on Today, with the sheet and dialogs that follow from it. */
export function PrayerLogging(props: TodayProps): ReactNode {
  const {calculation, now, today} = props;
  const {trackingPauses} = useConfiguration();
  const logs = useRecentLogs(today);
  const logWrite = useLogPrayer();
  const [editedKey, setEditedKey] = useState<PrayerKey | null>(null);
  const [removedKey, setRemovedKey] = useState<PrayerKey | null>(null);
  const [loggedKey, setLoggedKey] = useState<PrayerKey | null>(null);

  function logPrayer(key: PrayerKey, details?: LogDetails): void {
    logWrite.mutate(
      {...key, details},
      {
        onSuccess: () => {
          setEditedKey(null);
          setLoggedKey(key);
        },
      },
    );
  }

  function editLog(key: PrayerKey): void {
    setRemovedKey(null);
    setEditedKey(key);
  }

  function confirmRemoval(key: PrayerKey): void {
    setEditedKey(null);
    setRemovedKey(key);
  }

  const currentPrayer = findCurrentPrayer(now, calculation);
  const isLastNightIshaOpen =
    currentPrayer.prayer === 'isha' &&
    currentPrayer.date < today &&
    !findLog(logs ?? [], currentPrayer) &&
    !isDatePaused(currentPrayer.date, trackingPauses);
  return (
    <>
      {logs &&
        (isLastNightIshaOpen ? (
          <LastNightIshaCard
            occurrence={currentPrayer}
            timeZone={calculation.location.timeZone}
            onLog={() => logPrayer(currentPrayer)}
          />
        ) : (
          <CheckInCard {...props} logs={logs} onLog={logPrayer} />
        ))}
      {/* The key returns the card to today at midnight and at each prayer, so a later tap is not logged on a past date. */}
      <DayCard
        key={`${today} ${currentPrayer.prayer}`}
        {...props}
        logs={logs}
        onLog={logPrayer}
        onEdit={editLog}
        onRemove={confirmRemoval}
      />
      <LogSheet
        prayerKey={editedKey}
        log={editedKey ? findLog(logs ?? [], editedKey) : undefined}
        calculation={calculation}
        now={now}
        onSave={logPrayer}
        onRemove={confirmRemoval}
        onClose={() => setEditedKey(null)}
      />
      <RemoveLogDialog
        prayerKey={removedKey}
        onEdit={editLog}
        onClose={() => setRemovedKey(null)}
      />
      <EndFocusOffer loggedKey={loggedKey} onClose={() => setLoggedKey(null)} />
    </>
  );
}
