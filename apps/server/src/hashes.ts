import { createHash, createHmac, type BinaryLike } from 'node:crypto';

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** For values so few that a plain hash could be reversed by trying them all. */
export function hashWithSecret(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

/** A short digest for file names. */
export function hashContent(parts: BinaryLike[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 12);
}
