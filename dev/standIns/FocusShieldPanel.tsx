import './focusStandIns.css';
import {type ReactNode, useEffect, useReducer} from 'react';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {dispatchForegroundEvent} from './browserDevice';

const POLL_INTERVAL_MS = 500;

/** Shows what the fake system shields now, and stands in for the system's settings. */
export function FocusShieldPanel({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const {focusShield} = services.fakes;
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function setAccess(isGranted: boolean): void {
    focusShield.setAllGrants(isGranted);
    dispatchForegroundEvent();
    forceRender();
  }

  const {status} = focusShield.readAccess();
  const shieldedApps = focusShield.listShieldedApps();
  const interval = focusShield.findActiveInterval();
  return (
    <section aria-label="Focus shield" className="focus-panel">
      <h2>Focus shield</h2>
      <div>Access: {status}</div>
      <button disabled={status === 'granted'} onClick={() => setAccess(true)}>
        Grant
      </button>
      <button
        disabled={status !== 'notDetermined'}
        onClick={() => setAccess(false)}>
        Deny
      </button>
      <button disabled={status !== 'granted'} onClick={() => setAccess(false)}>
        Revoke
      </button>
      <div>Planned intervals: {focusShield.plan?.intervals.length ?? 0}</div>
      <div>Shielded now: {shieldedApps.join(', ') || 'none'}</div>
      {interval && shieldedApps.length > 0 && (
        <div className="shield-preview" dir="auto">
          <h3>{interval.title}</h3>
          {interval.message}
        </div>
      )}
    </section>
  );
}
