import {
  ErrorResponseSchema,
  SERVER_TIME_HEADER,
  type Language,
} from '@taktline/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { NO_CONNECTION, UNEXPECTED_ERROR } from '../constants/errorCodes';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  getLanguage(): Language;
  onServerTime(timeMs: number): void;
}

export interface ApiClient {
  /** Rejects with `ApiError`. Use `v.unknown()` for a response without a body. */
  request<Output>(
    responseSchema: v.GenericSchema<unknown, Output>,
    config: AxiosRequestConfig,
  ): Promise<Output>;
}

function createResponseError({ status, data, config }: AxiosResponse) {
  const result = v.safeParse(ErrorResponseSchema, data);
  if (!result.success) {
    return new ApiError(
      UNEXPECTED_ERROR,
      `${config.url} returned HTTP ${status} without an error code`,
      status,
    );
  }
  const { code, message, ...details } = result.output.error;
  return new ApiError(code, message, status, details);
}

export function createApiClient({
  baseUrl,
  getLanguage,
  onServerTime,
}: ApiClientOptions): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return {
    async request(responseSchema, config) {
      const response = await httpClient
        .request({
          ...config,
          headers: { 'Accept-Language': getLanguage(), ...config.headers },
        })
        .catch((error: Error) => {
          throw new ApiError(NO_CONNECTION, error.message);
        });

      const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
      if (serverTimeMs > 0) {
        onServerTime(serverTimeMs);
      }
      if (response.status >= 400) {
        throw createResponseError(response);
      }
      const result = v.safeParse(responseSchema, response.data, {
        abortEarly: true,
      });
      if (!result.success) {
        throw new ApiError(
          UNEXPECTED_ERROR,
          `${config.url} returned an invalid body: ${v.summarize(result.issues)}`,
          response.status,
        );
      }
      return result.output;
    },
  };
}
