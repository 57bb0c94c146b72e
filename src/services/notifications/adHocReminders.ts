import {i18n} from '../../i18n/i18n';
import {MS_PER_SECOND} from '../../model/calendar/duration';
import type {Language} from '../../model/settings/settings';
import type {Services} from '../Services';
import type {ReminderContent} from './Notifier';

const AD_HOC_ID_PREFIX = 'adHoc:';
const AD_HOC_DELAY_MS = 5 * MS_PER_SECOND;

export function isAdHocReminder(id: string): boolean {
  return id.startsWith(AD_HOC_ID_PREFIX);
}

/** Schedules `content` a few seconds ahead, outside the plan. It replaces one of the same `name`. */
export async function scheduleAdHocReminder(
  {notifier, clock}: Services,
  name: string,
  content: ReminderContent,
): Promise<void> {
  await notifier.schedule({
    ...content,
    id: AD_HOC_ID_PREFIX + name,
    isExact: await notifier.hasExactAlarmAccess(),
    firesAt: new Date(clock.getNow().getTime() + AD_HOC_DELAY_MS),
    fingerprint: name,
  });
}

/** Uses the adhan's alarm type and channel, so that it fails where an adhan would. */
export function sendTestReminder(
  services: Services,
  language: Language,
): Promise<void> {
  const t = i18n.getFixedT(language);
  return scheduleAdHocReminder(services, 'test', {
    kind: 'adhan',
    title: t('reminders.test.title'),
    body: t('reminders.test.body'),
    language,
    checkIn: null,
  });
}
