import { createPositionSource } from '../createPositionSource';

function createSource(ignoresMaximumAge = false) {
  const library = { watchPosition: jest.fn(() => 1), clearWatch: jest.fn() };
  return {
    ...createPositionSource(library, { ignoresMaximumAge }),
    library,
    emitError: () => library.watchPosition.mock.lastCall[1]({ code: 2 }),
    emitFix: (latitude, ageMs = 0) =>
      library.watchPosition.mock.lastCall[0]({
        coords: { latitude, longitude: 9 },
        timestamp: Date.now() - ageMs,
      }),
  };
}

test('concurrent requests share one watch, which survives an error and ends with the fix', async () => {
  const { library, getCurrentPosition, emitError, emitFix } = createSource();
  const positions = Promise.all([getCurrentPosition(), getCurrentPosition()]);
  emitError();
  emitFix(48);
  expect(await positions).toEqual(Array(2).fill({ lat: 48, lon: 9 }));
  expect(library.watchPosition).toHaveBeenCalledTimes(1);
  expect(library.clearWatch).toHaveBeenCalledTimes(1);
});

test('a request without a fix rejects after the timeout and ends the watch', async () => {
  const { library, getCurrentPosition } = createSource();
  const position = getCurrentPosition();
  jest.advanceTimersByTime(10_000);
  await expect(position).rejects.toThrow('No location fix within 10000 ms');
  expect(library.clearWatch).toHaveBeenCalledTimes(1);
});

test('a request restarts a running watch and leaves it running', async () => {
  const { library, getCurrentPosition, watchPosition, emitFix } =
    createSource();
  const listener = jest.fn();
  watchPosition(listener);
  emitFix(48);
  const position = getCurrentPosition();
  emitFix(49);
  emitFix(50);
  expect(await position).toEqual({ lat: 49, lon: 9 });
  expect(listener).toHaveBeenLastCalledWith({ lat: 50, lon: 9 });
  expect(library.watchPosition).toHaveBeenCalledTimes(2);
  expect(library.clearWatch).toHaveBeenCalledTimes(1);
});

test('a cached fix above the maximum age is dropped where the platform reports it', async () => {
  const { getCurrentPosition, emitFix } = createSource(true);
  const position = getCurrentPosition();
  emitFix(48, 3_600_000);
  emitFix(49);
  expect(await position).toEqual({ lat: 49, lon: 9 });
});
