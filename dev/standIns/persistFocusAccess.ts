import type {FakeFocusShield} from '../../test/fakes/FakeFocusShield';

const STORAGE_KEY = 'sukun.focusAccess';

/** Keeps the fake system's grants across reloads, as a phone keeps them across launches. */
export function persistFocusAccess(focusShield: FakeFocusShield): void {
  const storedState = localStorage.getItem(STORAGE_KEY);
  if (storedState !== null) {
    focusShield.system = JSON.parse(storedState);
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(focusShield.system)),
  );
}
