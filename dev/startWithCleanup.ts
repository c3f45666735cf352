type Cleanup = () => unknown;

/** Adds `close`, which runs the registered cleanups in reverse order. They also run when `startResources` rejects. */
export async function startWithCleanup<Result extends object>(
  startResources: (addCleanup: (cleanup: Cleanup) => void) => Promise<Result>,
): Promise<Result & { close(): Promise<void> }> {
  const cleanups: Cleanup[] = [];
  async function close(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }
  try {
    return {
      ...(await startResources(cleanup => cleanups.push(cleanup))),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
