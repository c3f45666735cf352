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

export function defineUrlSetting(...schemes: string[]) {
  return v.pipe(
    v.string(),
    v.check(
      url =>
        URL.canParse(url) &&
        schemes.some(scheme => url.startsWith(`${scheme}://`)),
      `must be a URL with the scheme ${schemes.join(' or ')}`,
    ),
  );
}
