import axios, { type InternalAxiosRequestConfig } from 'axios';
import { createAppServices } from '../../../apps/mobile/src/services/createAppServices';
import {
  createFakePlatform,
  type FakePlatformOptions,
} from './createFakePlatform';
import { createPhoneStore, type PhoneState } from './phoneStore';
import { SAMPLE_REGION } from './samples/sampleRegion';

interface FakeAppOptions extends FakePlatformOptions {
  phoneState?: Partial<PhoneState>;
  /** Response bodies by path, read on each request. Any other path fails as a network error. */
  responses?: Record<string, unknown>;
}

/** The app's real services on a fake platform and an in-memory API, for Jest. */
export function createFakeApp({
  phoneState = {},
  responses = {},
  ...platformOptions
}: FakeAppOptions = {}) {
  const phone = createPhoneStore(SAMPLE_REGION);
  phone.setState(phoneState);
  const { platform, openLink } = createFakePlatform(phone, platformOptions);

  const requests: InternalAxiosRequestConfig[] = [];
  // The API client copies the defaults when it is created.
  axios.defaults.adapter = async config => {
    requests.push(config);
    const data = responses[config.url ?? ''];
    if (data === undefined || phone.getState().isAirplaneMode) {
      throw new Error(`No response for ${config.url}`);
    }
    return { config, data, headers: {}, status: 200, statusText: 'OK' };
  };
  const services = createAppServices(platform, {
    apiBaseUrl: '',
    region: SAMPLE_REGION,
  });
  return { services, phone, openLink, requests };
}
