import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import { createMemoryFileCache } from '../../../../../../dev/fakes/app/createMemoryFileCache';
import {
  advanceTimers,
  renderOnPhone,
} from '../../../../__tests__/renderOnPhone';
import { AppProviders } from '../../../services/AppProviders';
import { CachedMapDocument } from '../components/CachedMapDocument';

const CURRENT_URL = '/maps/day.2.pdf';
const CORRUPT_FILE_TEXT = /missing or damaged/;

async function renderDocument(fileCache, isAirplaneMode = false) {
  const { services, phone } = createFakeApp({
    fileCache,
    phoneState: { isAirplaneMode },
  });
  await renderOnPhone(
    <AppProviders services={services}>
      <CachedMapDocument url={CURRENT_URL} label="Day network" />
    </AppProviders>,
  );
  return phone;
}

async function createCacheWithEarlierVersion() {
  const fileCache = createMemoryFileCache({
    bundledFiles: { 'day.0.pdf': '', 'night.0.pdf': '' },
    serverFiles: { [CURRENT_URL]: '' },
  });
  await fileCache.downloadFile(CURRENT_URL, 'day.1.pdf');
  return fileCache;
}

test('offline, the latest stored version is shown as outdated, and reconnecting replaces it', async () => {
  const fileCache = await createCacheWithEarlierVersion();
  const phone = await renderDocument(fileCache, true);
  expect(screen.getByTestId('pdf')).toHaveProp('uri', 'file:///day.1.pdf');
  expect(screen.getByText('This is an earlier version')).toBeVisible();

  act(() => phone.setState({ isAirplaneMode: false }));
  await advanceTimers();
  expect(screen.getByTestId('pdf')).toHaveProp('uri', 'file:///day.2.pdf');
  expect(screen.queryByText('This is an earlier version')).toBeNull();
  expect(await fileCache.listFileNames()).toEqual([
    'day.2.pdf',
    'day.0.pdf',
    'night.0.pdf',
  ]);
});

test('a failed download keeps the earlier version', async () => {
  const fileCache = await createCacheWithEarlierVersion();
  await renderDocument({ ...fileCache, downloadFile: async () => 404 });
  expect(screen.getByTestId('pdf')).toHaveProp('uri', 'file:///day.1.pdf');
  expect(await fileCache.listFileNames()).toContain('day.1.pdf');
});

test.each([
  [false, CORRUPT_FILE_TEXT],
  [true, 'No connection'],
])(
  'without any version the cause is named (airplane mode: %s)',
  async (isAirplaneMode, expectedText) => {
    await renderDocument(
      { ...createMemoryFileCache(), downloadFile: async () => 404 },
      isAirplaneMode,
    );
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('a corrupt file gives a message, and a retry downloads it again', async () => {
  const serverFiles = { [CURRENT_URL]: 'corrupt' };
  const fileCache = createMemoryFileCache({ serverFiles });
  await renderDocument(fileCache);
  fireEvent(screen.getByTestId('pdf'), 'error');
  expect(screen.getByText(CORRUPT_FILE_TEXT)).toBeVisible();

  serverFiles[CURRENT_URL] = 'intact';
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTimers();
  expect(screen.getByTestId('pdf')).toBeVisible();
  expect(await fileCache.readJson('day.2.pdf')).toBe('intact');
});
