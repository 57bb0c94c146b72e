import type {FakeServices} from '../../test/fakes/createFakeServices';

const STORAGE_KEY = 'sukun.permissions';

/** Keeps the fake system's grants across reloads, as a phone keeps them across launches. */
export function persistPermissions({
  focusShield,
  notifier,
}: FakeServices['fakes']): void {
  const storedState = localStorage.getItem(STORAGE_KEY);
  if (storedState !== null) {
    [focusShield.system, notifier.permission] = JSON.parse(storedState);
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify([focusShield.system, notifier.permission]),
    ),
  );
}
