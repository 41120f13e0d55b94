import BackgroundFetch from 'react-native-background-fetch';
import { crashReporter } from './crashReporter';

/** The shortest interval that either platform allows. */
const FETCH_INTERVAL_MINUTES = 15;

async function runTask(
  task: () => Promise<void>,
  taskId: string,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    crashReporter.reportError(error);
  } finally {
    // The OS grants less background time to an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }
}

export async function registerBackgroundTask(
  task: () => Promise<void>,
): Promise<void> {
  // On iOS, `configure` rejects when the user has turned Background App Refresh off.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    taskId => runTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
  );
}

/** Registers the task that Android runs, in place of the one given to `registerBackgroundTask`, while the app has no activity. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
