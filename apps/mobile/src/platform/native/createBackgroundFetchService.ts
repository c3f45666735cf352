import type BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetchService } from '../backgroundFetchService';

export type BackgroundFetchLibrary = Pick<
  typeof BackgroundFetch,
  'configure' | 'finish' | 'registerHeadlessTask' | 'stop'
>;

const FETCH_CONFIG = {
  /** Minutes; the shortest interval that either platform accepts. */
  minimumFetchInterval: 15,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** Also registers the Android headless task, so call it at start-up. */
export function createBackgroundFetchService(
  library: BackgroundFetchLibrary,
  onBackgroundFetch: () => Promise<void>,
): BackgroundFetchService {
  // The operating system stops waking an app that leaves a task unfinished.
  const finishTask = async (taskId: string) => library.finish(taskId);
  const runTask = (taskId: string) =>
    onBackgroundFetch().finally(() => finishTask(taskId));

  library.registerHeadlessTask(({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  return {
    async setEnabled(isEnabled) {
      await (isEnabled
        ? library.configure(FETCH_CONFIG, runTask, finishTask)
        : library.stop());
    },
  };
}
