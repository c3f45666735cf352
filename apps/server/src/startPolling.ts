export interface Poller {
  /** Resolves when the poll that `startPolling` began has finished. */
  firstPoll: Promise<void>;
  /** Resolves when a poll that began after this call has finished. */
  pollNow(): Promise<void>;
  /** Aborts the signal of the running poll and waits for it. */
  stopPolling(): Promise<void>;
}

/** Calls `runPoll` now and `intervalMs` after each run ends. Runs never overlap. `runPoll` must not reject. */
export function startPolling(
  runPoll: (signal: AbortSignal) => Promise<void>,
  intervalMs: number,
): Poller {
  const controller = new AbortController();
  let lastPoll = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  function pollNow(): Promise<void> {
    lastPoll = lastPoll.then(async () => {
      clearTimeout(timer);
      if (!controller.signal.aborted) {
        await runPoll(controller.signal);
        timer = setTimeout(pollNow, intervalMs);
      }
    });
    return lastPoll;
  }

  return {
    firstPoll: pollNow(),
    pollNow,
    async stopPolling() {
      controller.abort();
      await lastPoll;
      clearTimeout(timer);
    },
  };
}
