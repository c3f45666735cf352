import { isValidBirthDate } from '@taktline/core';

/** `31.12.1990`, `1/2/1990` or `31121990`. */
const DAY_FIRST_PATTERNS = [
  /^(\d{1,2})[\s.,/-]+(\d{1,2})[\s.,/-]+(\d{4})$/,
  /^(\d{2})(\d{2})(\d{4})$/,
];

/** Returns `YYYY-MM-DD`, null for blank `input`, or undefined for an invalid date. ISO input is accepted too. */
export function parseBirthDateInput(
  input: string,
  nowMs: number,
): string | null | undefined {
  const text = input.normalize('NFKC').trim();
  if (text === '') {
    return null;
  }
  const parts = DAY_FIRST_PATTERNS.flatMap(
    pattern => pattern.exec(text)?.slice(1) ?? [],
  );
  const birthDate =
    parts
      .reverse()
      .map(part => part.padStart(2, '0'))
      .join('-') || text;
  return isValidBirthDate(birthDate, nowMs) ? birthDate : undefined;
}

export function formatBirthDateInput(birthDate: string | null): string {
  return birthDate?.split('-').reverse().join('.') ?? '';
}
