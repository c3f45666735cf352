import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const FRAME_MS = 16;
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 48, right: 0, bottom: 28, left: 0 },
};

function findBareStrings(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(findBareStrings);
}

/** Also rejects a string outside `Text`, which a browser renders and a phone does not. */
export async function advanceTimers(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A screen that has just mounted renders its body in the next frame.
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  expect(findBareStrings(screen.toJSON())).toEqual([]);
}

export async function renderOnPhone(element) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>{element}</SafeAreaProvider>,
  );
  await advanceTimers();
  // React commits when `act` ends, so the effects that follow hydration need a second pass.
  await advanceTimers();
}
