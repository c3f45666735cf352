import {
  createBackgroundFetchService,
  type BackgroundFetchLibrary,
} from '../createBackgroundFetchService';

function createLibrary() {
  return {
    configure: jest.fn(),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
    stop: jest.fn(),
  } satisfies BackgroundFetchLibrary;
}

test('a task is finished even when the fetch rejects', async () => {
  const library = createLibrary();
  await createBackgroundFetchService(library, () =>
    Promise.reject(new Error('offline')),
  ).setEnabled(true);
  const [, runTask] = library.configure.mock.calls[0];
  await expect(runTask('task-1')).rejects.toThrow('offline');
  expect(library.finish).toHaveBeenCalledWith('task-1');
});

test('a headless timeout event finishes the task without another fetch', async () => {
  const library = createLibrary();
  const onBackgroundFetch = jest.fn();
  createBackgroundFetchService(library, onBackgroundFetch);
  const [runHeadlessTask] = library.registerHeadlessTask.mock.calls[0];
  await runHeadlessTask({ taskId: 'task-1', timeout: true });
  expect(onBackgroundFetch).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('task-1');
});
