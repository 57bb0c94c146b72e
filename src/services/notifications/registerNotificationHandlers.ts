import {Formatter} from '../../i18n/formatter';
import {logPrayer} from '../logging/prayerLogging';
import {synchronizeSchedules} from '../scheduling/synchronizeSchedules';
import type {Services} from '../Services';
import {scheduleAdHocReminder} from './adHocReminders';
import type {CheckInResponse} from './Notifier';
import {formatCheckInQuestion} from './reminderContent';
import {snoozeCheckIn} from './snoozeCheckIn';

/** The press removed the notification and no screen may be open, so a new one reports the failure. */
function reportSaveFailure(
  services: Services,
  {checkIn, language}: CheckInResponse,
): Promise<void> {
  const {uses24HourClock} = services.deviceLocale.getPreferences();
  const formatter = new Formatter(language, uses24HourClock);
  return scheduleAdHocReminder(services, `${checkIn.date}:${checkIn.prayer}`, {
    kind: 'checkIn',
    title: formatCheckInQuestion(checkIn, formatter),
    body: formatter.t('common.saveFailed'),
    language,
    checkIn,
  });
}

async function handleCheckInResponse(
  services: Services,
  response: CheckInResponse,
): Promise<void> {
  const saveResponse = response.action === 'yes' ? logPrayer : snoozeCheckIn;
  try {
    await saveResponse(services, response.checkIn);
  } catch {
    await reportSaveFailure(services, response);
    return;
  }
  await synchronizeSchedules(services);
}

/** Call at the top level of the entry point, so that a press is handled with no screen mounted. */
export function registerNotificationHandlers(services: Services): void {
  services.notifier.setCheckInHandler(response =>
    handleCheckInResponse(services, response),
  );
}
