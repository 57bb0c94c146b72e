import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {App} from '../App';
import {getNavigationState, type Scenario} from '../dev/scenarios/scenario';
import {createDatabase} from '../src/services/db/Database';
import {hideToast} from '../src/stores/toastStore';
import {MOTION_DURATION_MS} from '../src/theme';
import {createTestServices} from './createTestServices';
import type {FakeServices} from './fakes/createFakeServices';

type Role = Parameters<typeof screen.getByRole>[0];

/** Queries, their notifications and the renders that follow each take a turn of the event loop. */
const FLUSH_ROUND_COUNT = 4;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

/** Advances the fake clock and applies the updates that follow. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the whole app on fakes and a real SQLite database. `scenario.steps` do not run. */
export async function renderApp(
  scenario: Scenario = {},
): Promise<FakeServices> {
  hideToast();
  const services = await createTestServices(scenario);
  await render(
    <App
      services={services}
      initialNavigationState={getNavigationState(scenario)}
    />,
  );
  await advanceTime();
  return services;
}

/** Discards everything but the database file and the device's state. */
export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  services.database = createDatabase(services.fakes.sqlDriver);
  await render(<App services={services} />);
  await advanceTime();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(state)),
  );
  await advanceTime();
}

/** Sends the app to the background and brings it back, at the ISO instant `now` if given. */
export async function resumeApp(now?: string): Promise<void> {
  await setAppState('background');
  if (now !== undefined) {
    jest.setSystemTime(new Date(now));
  }
  await setAppState('active');
}

/** Presses a control, and waits for the write, sheet or dialog that follows. */
export async function pressControl(
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
  await advanceTime(MOTION_DURATION_MS);
}

export async function enterText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets the date or time field whose name matches `label` to a LocalDate or a ClockTime. */
export async function pickDateTime(
  label: RegExp,
  value: string,
): Promise<void> {
  await pressControl(label);
  await enterText(/^Choose a (date|time)$/, value);
  await pressControl('Done');
}
