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
  const queue: { operation: Operation; interceptor: Interceptor }[] = [];
  let defaultInterceptor: Interceptor | undefined;
  return {
    /** Applies to one request: the next for `operation` that has no interceptor yet. */
    interceptNext(operation: Operation, interceptor: Interceptor): void {
      queue.push({ operation, interceptor });
    },

    /** Applies to every request. Without an argument it ends all faults. */
    interceptAll(interceptor?: Interceptor): void {
      queue.length = 0;
      defaultInterceptor = interceptor;
    },

    async runOperation<Result>(
      operation: Operation,
      reply: Pick<FastifyReply, 'raw'>,
      performOperation: () => Result,
    ): Promise<Result> {
      const index = queue.findIndex(entry => entry.operation === operation);
      const interceptor =
        index < 0 ? defaultInterceptor : queue.splice(index, 1)[0].interceptor;
      const fault = await interceptor?.();
      if (fault === undefined) {
        return performOperation();
      }
      if (fault.endsWith('_after')) {
        performOperation();
      }
      if (fault.startsWith('timeout')) {
        // Rejects when the client closes the connection.
        await finished(reply.raw).catch(() => {});
      }
      throw new FakePayPalError(500, 'INTERNAL_SERVICE_ERROR');
    },
  };
}
