import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { OperatorError } from '../OperatorError';

/** A reader sees either the previous file or all of `content`. */
export async function writeFileAtomically(
  filePath: string,
  content: Uint8Array | string | AsyncIterable<string>,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw new OperatorError(
      `${filePath} was not written: ${(error as Error).message}`,
    );
  }
}
