import type { Profile } from '@taktline/core';
import { formatTimestamp } from '../database/dates';
import type { UserRow } from '../database/models/accountModels';

export function serializeProfile(user: UserRow): Profile {
  return {
    uid: user.id,
    email: user.email,
    name: user.name,
    birthDate: user.birthDate,
    createdAt: formatTimestamp(user.createdAt),
  };
}
