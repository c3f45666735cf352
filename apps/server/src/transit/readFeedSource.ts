import { createReadStream } from 'node:fs';
import { isUrlSource } from '../region/regionConfigSchema';

export interface FeedReadOptions {
  headers: Record<string, string>;
  maxBytes: number;
  timeoutMs: number;
}

async function openSource(
  source: string,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<AsyncIterable<Uint8Array>> {
  if (!isUrlSource(source)) {
    return createReadStream(source, { signal });
  }
  const response = await fetch(source, { headers, signal });
  if (!response.ok || !response.body) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return response.body;
}

/** `maxBytes` applies after HTTP decompression. An error omits the URL, which may hold an API key. */
export async function readFeedSource(
  source: string,
  { headers, maxBytes, timeoutMs }: FeedReadOptions,
  stopSignal: AbortSignal,
): Promise<Buffer> {
  // On Node 20, `AbortSignal.any` leaks memory with a long-lived signal.
  const controller = new AbortController();
  const abortRead = () => controller.abort();
  stopSignal.addEventListener('abort', abortRead);
  const timer = setTimeout(
    () =>
      controller.abort(
        new Error(`No complete response within ${timeoutMs} ms`),
      ),
    timeoutMs,
  );
  try {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of await openSource(
      source,
      headers,
      controller.signal,
    )) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new Error(`The size exceeds the limit of ${maxBytes} bytes`);
      }
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    const { message, cause } = error as Error;
    const description =
      cause instanceof Error ? `${message}: ${cause.message}` : message;
    throw new Error(
      isUrlSource(source)
        ? description.replaceAll(source, '<URL>')
        : description,
    );
  } finally {
    clearTimeout(timer);
    stopSignal.removeEventListener('abort', abortRead);
    // Closes the connection of a response that was not read to its end.
    abortRead();
  }
}
