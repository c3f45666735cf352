import { isIP } from 'node:net';
import * as v from 'valibot';

export function defineIntegerSetting(
  defaultValue: number,
  minimum: number,
  maximum: number,
) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.optional(v.string(), String(defaultValue)),
    v.transform(Number),
    v.integer(message),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

function isPercentEncoded(text: string): boolean {
  try {
    decodeURIComponent(text);
    return true;
  } catch {
    return false;
  }
}

export function defineUrlSetting(...schemes: string[]) {
  return v.pipe(
    v.string(),
    v.check(
      url =>
        URL.canParse(url) &&
        schemes.some(scheme => url.startsWith(`${scheme}://`)),
      `must be a URL with the scheme ${schemes.join(' or ')}`,
    ),
    v.check(
      isPercentEncoded,
      'has an invalid percent escape; write "%" as "%25"',
    ),
  );
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = 1] =
    /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text.trim()) ?? [];
  const ipVersion = isIP(address);
  return ipVersion > 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

export const AddressRangesSchema = v.pipe(
  v.string(),
  v.check(
    text => text.split(',').every(isAddressRange),
    'must be a comma-separated list of IP addresses and CIDR ranges other than /0',
  ),
);
