import {isDatePaused, type TrackingPause} from '../progress/trackingPause';
import {countFasts} from '../ramadan/ledger';
import type {MissedFast} from '../ramadan/missedFast';
import type {ExportFile} from './exportFile';
import type {RecordLists} from './records';

export interface ImportPlan {
  additions: RecordLists;
  /** Fasts added as still owed, because another fast already uses their make-up date. */
  makeUpConflictCount: number;
}

export interface ImportPreview extends ImportPlan {
  file: ExportFile;
  hasLocalRecords: boolean;
}

/** The `incoming` records that share no key with a `local` one or an earlier incoming one. */
function filterNewRecords<Item>(
  incoming: readonly Item[],
  local: readonly Item[],
  getKeys: (record: Item) => string[],
): Item[] {
  const usedKeys = new Set(local.flatMap(getKeys));
  return incoming.filter(record => {
    const keys = getKeys(record);
    if (keys.some(key => usedKeys.has(key))) {
      return false;
    }
    keys.forEach(key => usedKeys.add(key));
    return true;
  });
}

function clearUsedMakeUpDates(
  incoming: readonly MissedFast[],
  local: readonly MissedFast[],
): MissedFast[] {
  const usedDates = new Set(local.map(fast => fast.madeUpOn));
  return incoming.map(fast => {
    const madeUpOn = usedDates.has(fast.madeUpOn) ? null : fast.madeUpOn;
    usedDates.add(madeUpOn);
    return {...fast, madeUpOn};
  });
}

function listNewPauses(file: ExportFile, local: RecordLists): TrackingPause[] {
  // A log after the export shows that a pause which was open then has ended since.
  const hasResumed = local.prayerLogs.some(log => log.date > file.exportedOn);
  return filterNewRecords(file.trackingPauses, local.trackingPauses, pause => [
    pause.id,
  ])
    .map(pause =>
      hasResumed && pause.endDate === null && pause.startDate <= file.exportedOn
        ? {...pause, endDate: file.exportedOn}
        : pause,
    )
    .filter(
      ({startDate, endDate}) =>
        !local.trackingPauses.some(
          pause =>
            isDatePaused(startDate, [pause]) &&
            (endDate === null || isDatePaused(endDate, [pause])),
        ),
    );
}

/** What `file` adds to `local`. A record that exists on the phone is never changed. */
export function planImport(file: ExportFile, local: RecordLists): ImportPlan {
  const newFasts = filterNewRecords(
    file.missedFasts,
    local.missedFasts,
    fast => [fast.id, fast.date],
  );
  const missedFasts = clearUsedMakeUpDates(newFasts, local.missedFasts);
  return {
    additions: {
      prayerLogs: filterNewRecords(file.prayerLogs, local.prayerLogs, log => [
        log.id,
        `${log.date} ${log.prayer}`,
      ]),
      missedFasts,
      trackingPauses: listNewPauses(file, local),
      ramadanPeriods: filterNewRecords(
        file.ramadanPeriods,
        local.ramadanPeriods,
        period => [String(period.hijriYear)],
      ),
      readingBlocks: filterNewRecords(
        file.readingBlocks,
        local.readingBlocks,
        block => [block.id],
      ),
    },
    makeUpConflictCount:
      countFasts(newFasts).madeUpCount - countFasts(missedFasts).madeUpCount,
  };
}
