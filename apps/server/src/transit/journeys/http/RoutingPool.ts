import { join } from 'node:path';
import { Piscina } from 'piscina';
import { ApiError } from '../../../http/ApiError';
import type { ServerContext } from '../../../ServerContext';
import type { JourneyRealtime } from '../JourneyContext';
import type { RoutingSnapshot } from '../JourneyPlanner';
import type {
  RoutingRequest,
  RoutingResult,
  RoutingTask,
} from '../routingMessages';

const RETRY_AFTER_SECONDS = 2;
/** A worker's data is in typed arrays, outside these heaps. The default limits would only add resident memory. */
const WORKER_LIMITS = {
  maxYoungGenerationSizeMb: 8,
  maxOldGenerationSizeMb: 512,
};

/** The routing workers of one snapshot. */
export class RoutingPool {
  private readonly workers: Piscina<RoutingTask, RoutingResult>;
  private readonly maxPendingCount: number;
  /** A Set of promises would keep every response body alive until a major garbage collection. */
  private pendingCount = 0;
  private onDrained: (() => void) | undefined;
  private realtime: JourneyRealtime | undefined;
  private realtimeVersion = 0;
  /** How many more tasks carry the current realtime state unconditionally. */
  private attachmentCount = 0;

  constructor(
    { settings, workerDirectory, logger }: ServerContext,
    { timetable, streets }: RoutingSnapshot,
  ) {
    this.maxPendingCount = settings.MAX_PENDING_SEARCHES;
    this.workers = new Piscina({
      filename: join(workerDirectory, 'routingWorker.js'),
      name: 'runRoutingTask',
      minThreads: settings.ROUTING_WORKERS,
      maxThreads: settings.ROUTING_WORKERS,
      workerData: { timetable, streets } satisfies RoutingSnapshot,
      // The bundle needs none of the parent's loaders, and a transpiling one would slow it down.
      execArgv: [],
      recordTiming: false,
      resourceLimits: WORKER_LIMITS,
    });
    this.workers.on('error', error =>
      logger.error({ err: error }, 'routing worker failed'),
    );
  }

  /** Resolves to the response body. Throws 503 `overloaded` at `MAX_PENDING_SEARCHES`. */
  async runRequest(
    request: RoutingRequest,
    { overlay, alertIndex }: JourneyRealtime,
  ): Promise<Uint8Array> {
    if (
      this.pendingCount >= this.maxPendingCount &&
      request.type !== 'prepare'
    ) {
      throw new ApiError(
        503,
        'overloaded',
        `${this.maxPendingCount} journey searches are pending`,
        {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        },
      );
    }
    if (
      overlay !== this.realtime?.overlay ||
      alertIndex !== this.realtime.alertIndex
    ) {
      this.realtime = { overlay, alertIndex };
      this.realtimeVersion++;
      this.attachmentCount = this.workers.maxThreads;
    }
    this.pendingCount++;
    try {
      return await this.runTask(request, this.attachmentCount-- > 0);
    } finally {
      if (--this.pendingCount === 0) {
        this.onDrained?.();
      }
    }
  }

  async close(): Promise<void> {
    if (this.pendingCount > 0) {
      await new Promise<void>(resolve => (this.onDrained = resolve));
    }
    await this.workers.destroy();
  }

  /** Piscina cannot address a worker, so one that lacks the realtime state asks for the task again with it. */
  private async runTask(
    request: RoutingRequest,
    attachesRealtime: boolean,
  ): Promise<Uint8Array> {
    const result = await this.workers.run({
      request,
      realtimeVersion: this.realtimeVersion,
      realtime: attachesRealtime ? this.realtime : undefined,
    });
    if (result.type === 'error') {
      throw new ApiError(...result.error);
    }
    return result.type === 'success'
      ? result.body
      : this.runTask(request, true);
  }
}
