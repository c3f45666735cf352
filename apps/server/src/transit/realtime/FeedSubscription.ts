import type { Logger } from 'pino';
import type { FeedTask } from './compileFeed';
import { isStale } from './FeedContext';
import type { CompiledFeed, FeedKind } from './RealtimeState';

type Message = Pick<FeedTask<FeedKind>, 'bytes' | 'receivedTime'>;

interface FeedDependencies<Kind extends FeedKind> {
  readBytes(signal: AbortSignal): Promise<Uint8Array>;
  compileMessage(message: Message): Promise<CompiledFeed<Kind>>;
  /** Epoch seconds. */
  getCurrentTime(): number;
  logger: Logger;
}

/** Holds the newest valid message of one feed. */
export class FeedSubscription<Kind extends FeedKind> {
  compiledFeed: CompiledFeed<Kind> | undefined;
  /** Epoch seconds of the last poll that returned a valid message. */
  lastSuccessTime = -Infinity;
  /** Why the last poll failed; undefined if it succeeded. */
  failure: string | undefined;
  private message: Message | undefined;
  private loggedProblem: string | undefined;

  constructor(
    readonly kind: Kind,
    private readonly dependencies: FeedDependencies<Kind>,
  ) {}

  /** Never rejects. */
  async pollFeed(signal: AbortSignal): Promise<void> {
    const { readBytes, compileMessage, getCurrentTime } = this.dependencies;
    try {
      await this.acceptBytes(await readBytes(signal));
      this.lastSuccessTime = getCurrentTime();
      this.failure = undefined;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      this.failure = (error as Error).message;
      // Entities of the previous message have their own timestamps and keep aging.
      this.compiledFeed =
        this.message &&
        (await compileMessage(this.message).catch(() => this.compiledFeed));
    }
    this.logProblemChange();
  }

  private async acceptBytes(bytes: Uint8Array): Promise<void> {
    const { compileMessage, getCurrentTime, logger } = this.dependencies;
    const currentTime = getCurrentTime();
    const message =
      this.message && Buffer.compare(bytes, this.message.bytes) === 0
        ? this.message
        : { bytes, receivedTime: currentTime };
    const compiledFeed = await compileMessage(message);
    // A lagging cache or replica of the producer can serve an earlier message.
    const previousTime = this.compiledFeed?.messageTime ?? -Infinity;
    if (
      compiledFeed.messageTime < previousTime &&
      previousTime <= currentTime &&
      !isStale(previousTime, currentTime)
    ) {
      return;
    }
    logger[this.compiledFeed ? 'debug' : 'info'](
      { feed: this.kind, counts: compiledFeed.counts },
      'realtime feed matched',
    );
    this.message = message;
    this.compiledFeed = compiledFeed;
  }

  private logProblemChange(): void {
    const { getCurrentTime, logger } = this.dependencies;
    // Many producers rewrite the alerts message only when an alert changes.
    const hasStaleHeader =
      this.kind !== 'alerts' &&
      this.compiledFeed &&
      isStale(this.compiledFeed.messageTime, getCurrentTime());
    const problem =
      this.failure ??
      (hasStaleHeader ? 'The header timestamp is stale' : undefined);
    if (problem === this.loggedProblem) {
      return;
    }
    this.loggedProblem = problem;
    if (problem === undefined) {
      logger.info({ feed: this.kind }, 'realtime feed recovered');
    } else {
      logger.warn({ feed: this.kind, problem }, 'realtime feed is unusable');
    }
  }
}
