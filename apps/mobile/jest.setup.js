/* eslint-env jest */
let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const messages = consoleError.mock.calls.map(call => call.join(' '));
  consoleError.mockRestore();
  expect(messages).toEqual([]);
});
