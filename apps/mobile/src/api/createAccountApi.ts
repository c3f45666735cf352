import {
  ProfileResponseSchema,
  SignInResponseSchema,
  type ProfileUpdate,
} from '@taktline/core';
import * as v from 'valibot';
import { createAuthorizationHeader } from './authorizeApiClient';
import type { ApiClient } from './createApiClient';

export function createAccountApi({ request }: ApiClient) {
  return {
    requestSignInCode: (email: string) =>
      request(v.unknown(), {
        method: 'POST',
        url: '/auth/request',
        data: { email },
      }),
    verifySignInCode: (email: string, code: string) =>
      request(SignInResponseSchema, {
        method: 'POST',
        url: '/auth/verify',
        data: { email, code },
      }),
    revokeSession: (token: string) =>
      request(v.unknown(), {
        method: 'POST',
        url: '/auth/sign-out',
        headers: createAuthorizationHeader(token),
        data: {},
      }),
    getProfile: async () =>
      (await request(ProfileResponseSchema, { url: '/profile' })).profile,
    updateProfile: async (data: ProfileUpdate) =>
      (
        await request(ProfileResponseSchema, {
          method: 'PATCH',
          url: '/profile',
          data,
        })
      ).profile,
    deleteProfile: () =>
      request(v.unknown(), { method: 'DELETE', url: '/profile' }),
  };
}

export type AccountApi = ReturnType<typeof createAccountApi>;
