import { readFile, stat } from 'node:fs/promises';
import { MIB } from '../../byteUnits';
import { hashContent } from '../../hashes';
import { OperatorError } from '../../OperatorError';

const MAX_MAP_FILE_BYTES = 25 * MIB;

/** `signature` and `endMarker` are Latin-1. */
const FILE_FORMATS = [
  {
    extension: 'pdf',
    contentType: 'application/pdf',
    signature: '%PDF-',
    endMarker: '%%EOF',
  },
  {
    extension: 'png',
    contentType: 'image/png',
    signature: '\x89PNG',
    endMarker: 'IEND',
  },
  {
    extension: 'jpg',
    contentType: 'image/jpeg',
    signature: '\xFF\xD8\xFF',
    endMarker: '\xFF\xD9',
  },
];

/** Identifies the format by content. Throws an `OperatorError` that names `filePath` and the cause. */
export async function inspectMapFile(filePath: string) {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_MAP_FILE_BYTES) {
      throw new Error(
        `the size of ${size} bytes exceeds the limit of ${MAX_MAP_FILE_BYTES}`,
      );
    }
    const content = await readFile(filePath);
    const format = FILE_FORMATS.find(
      ({ signature }) =>
        content.toString('latin1', 0, signature.length) === signature,
    );
    if (!format) {
      throw new Error('expected a PDF, PNG or JPEG file');
    }
    if (!content.includes(format.endMarker, 0, 'latin1')) {
      throw new Error('the file is truncated');
    }
    return {
      extension: format.extension,
      contentType: format.contentType,
      version: hashContent([content]),
    };
  } catch (error) {
    throw new OperatorError(`${filePath}: ${(error as Error).message}`);
  }
}
