import { createHash, type BinaryLike } from 'node:crypto';

export function hashContent(parts: BinaryLike[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 12);
}

export function formatMapFileUrl(fileName: string): string {
  return `/maps/${fileName}`;
}
