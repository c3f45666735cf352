import { v4 } from 'uuid';

/** Unique but predictable, since Hermes has no `crypto`. Never use it as a secret. */
export function createUuid() {
  return v4({
    random: Uint8Array.from({ length: 16 }, () => Math.random() * 256),
  });
}
