import type BlobUtil from 'react-native-blob-util';
import { createFileCache } from '../createFileCache';

const TILES = 'tiles.2.pmtiles';

function createTestCache({
  isBundleArchived = false,
  paths = [],
  respond = async () => 200,
}) {
  const files = new Set<string>(paths);
  const listPaths = path => [...files].filter(file => file.startsWith(path));
  const fs = {
    dirs: {
      CacheDir: '/cache',
      DocumentDir: '/documents',
      MainBundleDir: '/My App.app',
    },
    asset: path => `bundle-assets://${path}`,
    exists: async path => listPaths(path).length > 0,
    ls: async directory =>
      listPaths(directory).map(path => path.slice(directory.length + 1)),
    mkdir: () => Promise.reject(new Error('EEXIST')),
    cp: jest.fn(async (_source, target) => Boolean(files.add(target))),
    mv: async (source, target) =>
      files.delete(source) && Boolean(files.add(target)),
    unlink: async path => {
      files.delete(path);
    },
  } satisfies Partial<typeof BlobUtil.fs>;
  const config = ({ path }) => ({
    async fetch() {
      files.add(path);
      const status = await respond();
      return { info: () => ({ status }) };
    },
  });
  return {
    files,
    fs,
    fileCache: createFileCache(
      { fs, config },
      { bundledFileNames: [TILES], isBundleArchived },
    ),
  };
}

test('on iOS a bundled file is read in the bundle', async () => {
  const { fileCache, files } = createTestCache({});
  expect(await fileCache.getFileUri(TILES)).toBe(
    `file:///My%20App.app/region/files/${TILES}`,
  );
  expect(files.size).toBe(0);
});

test("on Android a bundled file is copied once, and an earlier app version's copy is removed", async () => {
  const { fileCache, files, fs } = createTestCache({
    isBundleArchived: true,
    paths: ['/cache/bundled-map-files/tiles.1.pmtiles'],
  });
  await Promise.all([TILES, TILES].map(fileCache.getFileUri));
  expect(await fileCache.getFileUri(TILES)).toBe(
    `file:///cache/bundled-map-files/${TILES}`,
  );
  expect(fs.cp).toHaveBeenCalledTimes(1);
  expect([...files]).toEqual([`/cache/bundled-map-files/${TILES}`]);
});

test('a download is listed before the bundled files until it is removed', async () => {
  const { fileCache } = createTestCache({});
  await fileCache.downloadFile('/maps/day.1.pdf', 'day.1.pdf');
  expect(await fileCache.listFileNames()).toEqual(['day.1.pdf', TILES]);
  await fileCache.removeFile('day.1.pdf');
  expect(await fileCache.listFileNames()).toEqual([TILES]);
});

test('an error response or an interrupted download leaves no file', async () => {
  const respond = jest
    .fn()
    .mockResolvedValueOnce(404)
    .mockRejectedValueOnce(new Error('Download interrupted'));
  const { fileCache, files } = createTestCache({ respond });
  expect(await fileCache.downloadFile('/maps/day.1.pdf', 'day.1.pdf')).toBe(
    404,
  );
  await expect(
    fileCache.downloadFile('/maps/day.2.pdf', 'day.2.pdf'),
  ).rejects.toThrow('interrupted');
  expect(files.size).toBe(0);
});
