/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  þ: 'th',
  ı: 'i',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Returns runs of letters and runs of digits, in lower case and without accents. */
export function splitIntoTokens(text: string): string[] {
  return (
    text
      .replace(/['’´`]/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter])
      .match(/\p{L}+|\d+/gu) ?? []
  );
}

/** Reduces the two-letter spellings of `ä`, `ö`, `ü`, `å` and `ß` to one letter. */
export function foldDigraphs(token: string): string {
  return token.replace(/(a)[ae]+|([ou])e+|(s)s+/g, '$1$2$3');
}

export function isNumericToken(token: string): boolean {
  return /^\d/.test(token);
}
