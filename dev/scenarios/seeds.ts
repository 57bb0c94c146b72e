import {MS_PER_DAY} from '../../src/model/calendar/duration';
import type {NamedLocation} from '../../src/model/location/namedLocation';
import type {LogDetails, PrayerKey} from '../../src/model/logging/prayerLog';
import {PRAYERS, suggestCalculationSettings} from '../../src/model/schedule';
import {
  getCalculationFields,
  getLocationFields,
} from '../../src/model/settings/settings';
import {saveEntitlement} from '../../src/services/db/queries/entitlement';
import {insertRows} from '../../src/services/db/queries/insertRows';
import {saveIqamaOffset} from '../../src/services/db/queries/iqamaOffsets';
import {prayerLogs} from '../../src/services/db/schema';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {TORONTO} from './locations';

/** A free user with the suggested settings for `location`, whose phone is there too. */
export async function seedOnboardedUser(
  services: FakeServices,
  location: NamedLocation = TORONTO,
): Promise<void> {
  const {device} = services.fakes;
  const {latitude, longitude, timeZone} = location;
  device.preferences.timeZone = timeZone;
  device.position = {status: 'found', coordinates: {latitude, longitude}};
  await saveSettings(services, {
    ...getLocationFields(location),
    ...getCalculationFields(suggestCalculationSettings(location)),
    onboarded: true,
  });
}

/** A yearly subscription that was verified just now. */
export function seedPremium({database, clock}: FakeServices): Promise<void> {
  const now = clock.getNow();
  const productId = 'app.sukun.premium.yearly';
  const expiresAt = new Date(now.getTime() + 365 * MS_PER_DAY).toISOString();
  return database.write(connection =>
    saveEntitlement(connection, {
      premium: true,
      productId,
      expiresAt,
      lastCheckedAt: now.toISOString(),
      receipt: `dev:${productId}:${expiresAt}`,
      unverifiedReceipt: null,
    }),
  );
}

export function seedLogs(
  {database, createUuid}: FakeServices,
  logs: readonly (PrayerKey & Partial<LogDetails>)[],
): Promise<void> {
  return database.write(connection =>
    insertRows(
      connection,
      prayerLogs,
      logs.map(log => ({
        id: createUuid(),
        status: 'prayed',
        timing: 'onTime',
        note: null,
        loggedAt: `${log.date}T23:00:00.000Z`,
        ...log,
      })),
    ),
  );
}

export function seedIqamaOffsets({database}: FakeServices): Promise<void> {
  const offsetMinutes = {fajr: 25, dhuhr: 15, asr: 15, maghrib: 5, isha: 10};
  return database.write(async connection => {
    for (const prayer of PRAYERS) {
      await saveIqamaOffset(connection, {
        prayer,
        minutesAfter: offsetMinutes[prayer],
        fixedTime: null,
      });
    }
  });
}

/** For a loading state that lasts. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
