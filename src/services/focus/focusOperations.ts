import {addDays} from '../../model/calendar/localDate';
import type {FocusAccess, FocusConfig} from '../../model/focus';
import type {PrayerKey} from '../../model/logging/prayerLog';
import {
  deleteEndedWindowsBefore,
  insertEndedWindow,
  readFocusConfig,
  updateFocusConfig,
} from '../db/queries/focus';
import type {Services} from '../Services';
import type {AppSelection} from './FocusShield';

const SELECTION_REVOKED_FLAG = 'focus.isSelectionRevoked';
/** Covers a window across midnight and a move across the date line. */
const ENDED_WINDOW_RETENTION_DAYS = 2;

/** Queries the system, and records a loss of Screen Time access until the next selection. */
export async function checkFocusAccess({
  database,
  focusShield,
  flagStore,
}: Services): Promise<FocusAccess> {
  const access = await focusShield.getAccess();
  if (access.missingGrants.includes('screenTime')) {
    const {appSelectionToken} = await database.read(readFocusConfig);
    if (appSelectionToken !== '') {
      await flagStore.setItem(SELECTION_REVOKED_FLAG, 'true');
    }
  }
  const flagValue = await flagStore.getItem(SELECTION_REVOKED_FLAG);
  return {...access, isSelectionRevoked: flagValue === 'true'};
}

export function saveFocusConfig(
  {database}: Services,
  changes: Partial<FocusConfig>,
): Promise<void> {
  return database.write(connection => updateFocusConfig(connection, changes));
}

export async function saveAppSelection(
  services: Services,
  {token, count}: AppSelection,
): Promise<void> {
  await saveFocusConfig(services, {appSelectionToken: token, appCount: count});
  await services.flagStore.setItem(SELECTION_REVOKED_FLAG, 'false');
}

export function endFocusWindows(
  {database}: Services,
  windows: readonly PrayerKey[],
): Promise<void> {
  return database.write(async connection => {
    for (const {date, prayer} of windows) {
      await insertEndedWindow(connection, {date, prayer});
      await deleteEndedWindowsBefore(
        connection,
        addDays(date, -ENDED_WINDOW_RETENTION_DAYS),
      );
    }
  });
}
