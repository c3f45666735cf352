/** Sends a POST when `body` is given, otherwise a GET. */
export async function fetchJson<Result>(
  url: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(
    url,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${url} responded with ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}
