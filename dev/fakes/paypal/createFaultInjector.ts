import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { FakePayPalError } from './FakePayPalError';

export const OPERATIONS = [
  'token',
  'create',
  'read',
  'capture',
  'refund',
  'verify',
] as const;
type Operation = (typeof OPERATIONS)[number];

/** With an `_after` fault the operation takes effect and only its response is lost. */
export const FAULTS = [
  'server_error',
  'server_error_after',
  'timeout',
  'timeout_after',
] as const;
type Fault = (typeof FAULTS)[number];

/** Runs before the operation, which waits for it. */
type Interceptor = () => Fault | undefined | Promise<Fault | undefined>;

export function createFaultInjector() {
  const queue: { operation: Operation; intercept: Interceptor }[] = [];
  let defaultInterceptor: Interceptor | undefined;
  return {
    /** Applies to one request: the next for `operation` that has no interceptor yet. */
    interceptNext(operation: Operation, intercept: Interceptor): void {
      queue.push({ operation, intercept });
    },

    /** Applies to every request. Without an argument it ends all faults. */
    interceptAll(intercept?: Interceptor): void {
      queue.length = 0;
      defaultInterceptor = intercept;
    },

    async runOperation<Result>(
      operation: Operation,
      reply: Pick<FastifyReply, 'raw'>,
      perform: () => Result,
    ): Promise<Result> {
      const index = queue.findIndex(entry => entry.operation === operation);
      const intercept =
        index < 0 ? defaultInterceptor : queue.splice(index, 1)[0].intercept;
      const fault = await intercept?.();
      if (fault === undefined) {
        return perform();
      }
      if (fault.endsWith('_after')) {
        perform();
      }
      if (fault.startsWith('timeout')) {
        // Rejects when the client closes the connection.
        await finished(reply.raw).catch(() => {});
      }
      throw new FakePayPalError(500, 'INTERNAL_SERVICE_ERROR');
    },
  };
}
