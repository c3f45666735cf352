/** The returned function starts `task` once all earlier tasks have settled, and resolves to its result. */
export function createSerialQueue() {
  let lastResult: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
