/** Removes spaces, dashes and the invisible characters of pasted text, and converts full-width characters. */
export function removeCodeSeparators(code: string): string {
  return code.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}\u2212]/gu, '');
}
