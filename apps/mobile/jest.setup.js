/* eslint-env jest */
const LIBRARY_WARNINGS = [
  // @gorhom/bottom-sheet and react-native-sortables pass dependency arrays to Reanimated's hooks.
  'Dependencies should only be used on the web',
  // The test renderer has no native view handles.
  'animatedRef is not initialized in useScrollOffset',
  "Couldn't find the scrollable node handle id",
];

let consoleSpies;

beforeEach(() => {
  consoleSpies = [
    jest.spyOn(console, 'error'),
    jest.spyOn(console, 'warn').mockImplementation(),
  ];
});

afterEach(() => {
  const unexpectedMessages = consoleSpies
    .flatMap(spy => spy.mock.calls.map(call => call.join(' ')))
    .filter(message => !LIBRARY_WARNINGS.some(text => message.includes(text)));
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(unexpectedMessages).toEqual([]);
});
