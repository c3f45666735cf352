import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

/** A local time, as the zip format stores it. */
const MODIFICATION_TIME = new Date('2020-01-01T00:00');

/** Equal files give equal bytes in any time zone. */
export function encodeZip(
  files: [fileName: string, bytes: Buffer][],
): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [fileName, bytes] of files) {
    zipFile.addBuffer(bytes, fileName, {
      mtime: MODIFICATION_TIME,
      forceDosTimestamp: true,
    });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}
