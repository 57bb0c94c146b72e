import type {Settings} from '../../src/model/settings/settings';
import {insertSnooze} from '../../src/services/db/queries/checkInSnoozes';
import {saveSettings} from '../../src/services/settings/saveSettings';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import type {Scenarios} from './scenario';
import {seedIqamaOffsets, seedLogs, seedOnboardedUser} from './seeds';

/** A user in Toronto who allowed reminders during onboarding, then made `changes`. */
export async function seedReminders(
  services: FakeServices,
  changes: Partial<Settings> = {},
): Promise<void> {
  services.fakes.notifier.permission = 'granted';
  await seedOnboardedUser(services);
  await saveSettings(services, {
    adhanEnabled: true,
    checkInEnabled: true,
    ...changes,
  });
}

async function seedRevokedPermission(services: FakeServices): Promise<void> {
  await seedReminders(services);
  services.fakes.notifier.permission = 'denied';
}

export const REMINDERS_SCENARIOS = {
  'reminders-check-in': {
    now: '2027-05-12T22:05:00-04:00',
    prepare: async services => {
      await seedReminders(services);
      await seedIqamaOffsets(services);
      await seedLogs(services, [
        {date: '2027-05-12', prayer: 'fajr'},
        {date: '2027-05-12', prayer: 'dhuhr'},
      ]);
    },
  },
  'reminders-check-in-snoozed': {
    prepare: async services => {
      await seedReminders(services);
      await services.database.write(connection =>
        insertSnooze(connection, {
          date: '2027-05-12',
          prayer: 'dhuhr',
          remindAt: '2027-05-12T18:00:00.000Z',
        }),
      );
    },
  },
  'reminders-settings': {tab: 'SettingsTab', prepare: seedReminders},
  'reminders-skipped': {tab: 'SettingsTab', prepare: seedOnboardedUser},
  'reminders-test-sent': {
    tab: 'SettingsTab',
    prepare: seedReminders,
    steps: t => [{action: 'press', name: t('reminders.test.send')}],
  },
  'reminders-denied': {tab: 'SettingsTab', prepare: seedRevokedPermission},
  'reminders-inexact': {
    tab: 'SettingsTab',
    prepare: services => {
      services.platform = 'android';
      services.fakes.notifier.isExactAlarmAllowed = false;
      return seedReminders(services);
    },
  },
  'reminders-failure': {
    tab: 'SettingsTab',
    prepare: services => {
      services.fakes.notifier.shouldFailScheduling = true;
      return seedReminders(services);
    },
  },
  'reminders-no-iqama': {
    tab: 'SettingsTab',
    prepare: services => seedReminders(services, {iqamaEnabled: true}),
  },
  'reminders-prayers': {
    tab: 'SettingsTab',
    routes: [{name: 'ReminderPrayers'}],
    prepare: async services => {
      await seedReminders(services, {
        iqamaEnabled: true,
        iqamaPrayers: ['maghrib', 'isha'],
        checkInPrayers: ['dhuhr', 'asr', 'maghrib', 'isha'],
      });
      await seedIqamaOffsets(services);
    },
  },
  'reminders-prayers-denied': {
    tab: 'SettingsTab',
    routes: [{name: 'ReminderPrayers'}],
    prepare: seedRevokedPermission,
  },
} satisfies Scenarios;
