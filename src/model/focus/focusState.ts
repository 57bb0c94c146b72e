import {floorToMinute, MS_PER_DAY} from '../calendar/duration';
import {getLocalDate} from '../calendar/timeZone';
import {
  getCacheAgeMs,
  getPremiumDeadline,
  isPremium,
} from '../entitlement/entitlement';
import {isSamePrayer, type PrayerKey} from '../logging/prayerLog';
import {isDatePaused} from '../progress/trackingPause';
import type {Configuration} from '../settings/configuration';
import type {FocusAccess} from './access';
import {hasZeroLengthWindow} from './focusConfig';
import {
  buildFocusWindows,
  type FocusInterval,
  type FocusWindow,
  mergeWindows,
  truncateWindows,
} from './windows';

export interface FocusInputs extends Pick<
  Configuration,
  'focusConfig' | 'calculation' | 'entitlement' | 'trackingPauses'
> {
  /** Null when it is not known. */
  access: FocusAccess | null;
  /** The windows that the user ended early. */
  endedWindows: readonly PrayerKey[];
  /** True when the system rejected the last access query or plan. */
  hasFailed: boolean;
}

export type FocusOffReason =
  | 'locked'
  | 'noLocation'
  | 'unsupported'
  | 'failure'
  | 'accessDenied'
  | 'disabled'
  | 'accessNeeded'
  | 'noApps'
  | 'selectionRevoked'
  | 'noPrayers'
  | 'noDays'
  | 'zeroLength'
  | 'paused'
  | 'subscriptionUnconfirmed';

export interface ActiveFocus {
  status: 'active';
  /** Every window that contains `now`. Lifting the shield takes ending them all. */
  activeWindows: FocusWindow[];
  /** The last of `activeWindows`. */
  currentWindow: FocusWindow;
  /** When the shield lifts, after any overlapping windows. */
  endsAt: Date;
}

export type FocusState = {
  /** What the system is to shield: sorted and disjoint. */
  intervals: FocusInterval[];
} & (
  | {status: 'off'; reason: FocusOffReason}
  | {status: 'scheduled'; nextWindow: FocusWindow}
  | ActiveFocus
);

/** The first unmet requirement, in the order in which the user resolves them. */
function findUnmetRequirement({
  focusConfig: config,
  access,
  hasFailed,
}: FocusInputs): FocusOffReason | undefined {
  const conditions: [FocusOffReason, boolean][] = [
    ['unsupported', access?.status === 'unsupported'],
    ['failure', hasFailed],
    ['accessDenied', access?.status === 'denied'],
    ['disabled', !config.enabled],
    ['accessNeeded', access?.status !== 'granted'],
    ['noApps', config.appSelectionToken === ''],
    ['selectionRevoked', access?.isSelectionRevoked === true],
    ['noPrayers', config.prayers.length === 0],
    ['noDays', config.days.length === 0],
    ['zeroLength', hasZeroLengthWindow(config)],
  ];
  return conditions.find(([, isUnmet]) => isUnmet)?.[0];
}

function createOffState(
  reason: FocusOffReason,
  intervals: FocusInterval[] = [],
): FocusState {
  return {status: 'off', reason, intervals};
}

/** The one source of both the displayed status and the system's plan. */
export function getFocusState(now: Date, inputs: FocusInputs): FocusState {
  const {focusConfig, calculation, entitlement, trackingPauses} = inputs;
  const premiumDeadline = getPremiumDeadline(entitlement);
  if (!entitlement || !premiumDeadline || !isPremium(entitlement, now)) {
    return createOffState('locked');
  }
  if (calculation === null) {
    return createOffState('noLocation');
  }
  const unmetRequirement = findUnmetRequirement(inputs);
  if (unmetRequirement) {
    return createOffState(unmetRequirement);
  }

  const windows = buildFocusWindows(now, focusConfig, calculation).filter(
    focusWindow =>
      !isDatePaused(focusWindow.date, trackingPauses) &&
      !inputs.endedWindows.some(key => isSamePrayer(key, focusWindow)),
  );
  // Every boundary is a whole minute, which is when the screens read the clock.
  const intervals = mergeWindows(
    truncateWindows(windows, floorToMinute(premiumDeadline)),
  ).filter(({end}) => end > now);

  const [firstInterval] = intervals;
  const activeWindows =
    firstInterval?.windows.filter(({start}) => start <= now) ?? [];
  const currentWindow = activeWindows.at(-1);
  if (firstInterval && currentWindow) {
    const endsAt = firstInterval.end;
    return {status: 'active', activeWindows, currentWindow, endsAt, intervals};
  }

  const [nextWindow] = windows;
  const today = getLocalDate(now, calculation.location.timeZone);
  if (!nextWindow || isDatePaused(today, trackingPauses)) {
    // Windows after the pause's last date stay planned, so that they start without a launch.
    return createOffState('paused', intervals);
  }
  // A weekly window can lie just past the deadline, which each daily check moves forward.
  if (!firstInterval && getCacheAgeMs(entitlement, now) > MS_PER_DAY) {
    return createOffState('subscriptionUnconfirmed');
  }
  return {status: 'scheduled', nextWindow, intervals};
}
