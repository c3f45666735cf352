import * as v from 'valibot';
import { CalendarDateSchema, InstantSchema } from '../common';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 60;
const MIN_BIRTH_DATE = '1900-01-01';
/** Zero-width spaces and direction marks, which pasted text carries. Joiners are part of some scripts. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function hasValidNameLength(name: string): boolean {
  const codePointCount = [...name].length;
  return codePointCount >= MIN_NAME_LENGTH && codePointCount <= MAX_NAME_LENGTH;
}

/** The name printed on tickets, in any script. */
export const HolderNameSchema = v.pipe(
  v.string(),
  v.transform(name =>
    name.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' '),
  ),
  v.trim(),
  v.normalize('NFC'),
  v.check(
    hasValidNameLength,
    `Expected ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters`,
  ),
  v.check(
    name => !/[\p{Cc}\p{Cs}]/u.test(name),
    'Expected no control characters',
  ),
);

/** `birthDate` is `YYYY-MM-DD`. It must exist in the calendar and not be in the future. */
export function isValidBirthDate(birthDate: string, nowMs: number): boolean {
  return (
    v.is(CalendarDateSchema, birthDate) &&
    birthDate >= MIN_BIRTH_DATE &&
    Date.parse(birthDate) <= nowMs
  );
}

export const ProfileSchema = v.object({
  uid: v.string(),
  email: v.string(),
  /** Empty until the rider has entered a name. */
  name: v.string(),
  birthDate: v.nullable(CalendarDateSchema),
  createdAt: InstantSchema,
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** An omitted field is unchanged; `birthDate: null` clears it. */
export const ProfileUpdateSchema = v.object({
  name: v.optional(HolderNameSchema),
  birthDate: v.nullish(CalendarDateSchema),
});
export type ProfileUpdate = v.InferOutput<typeof ProfileUpdateSchema>;

export const ProfileResponseSchema = v.object({ profile: ProfileSchema });
