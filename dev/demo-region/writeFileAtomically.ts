import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** A concurrent reader sees either no file or the whole file. */
export async function writeFileAtomically(
  filePath: string,
  content: Uint8Array | string,
) {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}
