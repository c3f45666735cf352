import { randomInt } from 'node:crypto';

/** Without 0, 1, I, L and O, which are confused in print. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
/** About 59 bits. */
const CODE_LENGTH = 12;

export function generateVoucherCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
}
