import { createSerialQueue } from '../createSerialQueue';

test('a task starts after the previous one has settled, also if that rejects', async () => {
  const enqueueTask = createSerialQueue();
  const secondTask = jest.fn().mockResolvedValue('result');
  const results = Promise.allSettled([
    enqueueTask(
      () => new Promise((_resolve, reject) => setTimeout(reject, 100)),
    ),
    enqueueTask(secondTask),
  ]);

  await jest.advanceTimersByTimeAsync(99);
  expect(secondTask).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([
    { status: 'rejected' },
    { value: 'result' },
  ]);
});
