import type { onRequestHookHandler } from 'fastify';

/** Many clients send a default content type with a bodiless POST, which Fastify would refuse to parse. */
export const ignoreContentTypeWithoutBody: onRequestHookHandler = (
  { raw: { headers } },
  _reply,
  done,
) => {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
  done();
};
