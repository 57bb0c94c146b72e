import {AppState} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {Services} from '../Services';
import {refreshSchedules} from './refreshSchedules';

const MIN_FETCH_INTERVAL_MINUTES = 6 * 60;

/** Call at the top level of the entry point, so that Android can run it with no activity. */
export function registerBackgroundRefresh(services: Services): void {
  async function runTask(taskId: string): Promise<void> {
    await refreshSchedules(services);
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  function configureTask(): void {
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_FETCH_INTERVAL_MINUTES,
        enableHeadless: true,
        stopOnTerminate: false,
        startOnBoot: true,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    ).catch(() => {
      // Rejects when Background App Refresh is off. Launch and foreground still refresh.
    });
  }

  if (services.platform === 'ios' || AppState.currentState === 'active') {
    configureTask();
    return;
  }
  // On Android `configure` ends the running job and restarts its period, so a headless start skips it.
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscription.remove();
      configureTask();
    }
  });
}
