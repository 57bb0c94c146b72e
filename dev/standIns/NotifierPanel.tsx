import {type ReactNode, useEffect, useState} from 'react';
import {getClockTime, getLocalDate} from '../../src/model/calendar/timeZone';
import type {
  NotificationPermission,
  Reminder,
} from '../../src/services/notifications/Notifier';
import {registerNotificationHandlers} from '../../src/services/notifications/registerNotificationHandlers';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {dispatchForegroundEvent} from './browserDevice';

const POLL_INTERVAL_MS = 500;
const LISTED_PENDING_COUNT = 5;

/** Stands in for the phone's notification centre and its notification settings. */
export function NotifierPanel({services}: {services: FakeServices}): ReactNode {
  const {notifier, device} = services.fakes;
  const {timeZone} = device.preferences;
  const [pendingReminders, setPendingReminders] = useState<Reminder[]>([]);
  const [displayedReminders, setDisplayedReminders] = useState<Reminder[]>([]);

  useEffect(() => {
    registerNotificationHandlers(services);
    const timer = setInterval(async () => {
      setPendingReminders(await notifier.listPending());
      setDisplayedReminders(await notifier.listDisplayed());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, notifier]);

  function setPermission(permission: NotificationPermission): void {
    notifier.permission = permission;
    dispatchForegroundEvent();
  }

  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      <div>Permission: {notifier.permission}</div>
      <button onClick={() => setPermission('granted')}>Grant</button>{' '}
      <button onClick={() => setPermission('denied')}>Revoke</button>
      {displayedReminders.map(reminder => (
        <article key={reminder.id}>
          <strong>{reminder.title}</strong>
          <div dir="auto">{reminder.body}</div>
          {reminder.checkIn && (
            <button onClick={() => notifier.pressAction(reminder, 'yes')}>
              Yes
            </button>
          )}{' '}
          {reminder.checkIn?.canSnooze && (
            <button onClick={() => notifier.pressAction(reminder, 'later')}>
              Later
            </button>
          )}
        </article>
      ))}
      <div>{pendingReminders.length} pending</div>
      {pendingReminders
        .slice(0, LISTED_PENDING_COUNT)
        .map(({id, firesAt, title}) => (
          <div key={id}>
            {getLocalDate(firesAt, timeZone).slice(5)}{' '}
            {getClockTime(firesAt, timeZone)} <bdi>{title}</bdi>
          </div>
        ))}
    </section>
  );
}
