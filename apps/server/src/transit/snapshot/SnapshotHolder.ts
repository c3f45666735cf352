import { ApiError } from '../../http/ApiError';
import type { Snapshot } from './Snapshot';

const RETRY_AFTER_SECONDS = 5;

type Disposer = () => unknown;

async function runDisposers(disposers: Disposer[]): Promise<void> {
  for (const disposeState of disposers.toReversed()) {
    await disposeState();
  }
}

/** Holds the active snapshot and swaps it atomically with the state derived from it. */
export class SnapshotHolder {
  private snapshot: Snapshot | undefined;
  private disposers: Disposer[] = [];
  private readonly preparers: ((snapshot: Snapshot) => Promise<Disposer>)[] =
    [];

  hasSnapshot(): boolean {
    return this.snapshot !== undefined;
  }

  /** Throws 503 `not_ready` until a snapshot is active. */
  getSnapshot(): Snapshot {
    if (!this.snapshot) {
      throw new ApiError(503, 'not_ready', 'No timetable is loaded', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    return this.snapshot;
  }

  /**
   * Registers state that is prepared for each snapshot before it becomes active,
   * in registration order, and disposed after the snapshot has been replaced.
   * The returned getter defaults to the active snapshot; a later `prepareState`
   * passes its own argument to read the state of the incoming one.
   */
  deriveState<State>(
    prepareState: (snapshot: Snapshot) => State | Promise<State>,
    disposeState?: (state: State) => unknown,
  ): (snapshot?: Snapshot) => State {
    const states = new WeakMap<Snapshot, State>();
    this.preparers.push(async snapshot => {
      const state = await prepareState(snapshot);
      states.set(snapshot, state);
      return () => disposeState?.(state);
    });
    return (snapshot = this.getSnapshot()) => states.get(snapshot)!;
  }

  /** The previous snapshot stays active if a preparation fails. Calls must not overlap. */
  async activateSnapshot(snapshot: Snapshot): Promise<void> {
    const disposers: Disposer[] = [];
    try {
      for (const prepareState of this.preparers) {
        disposers.push(await prepareState(snapshot));
      }
    } catch (error) {
      await runDisposers(disposers);
      throw error;
    }
    await this.replaceSnapshot(snapshot, disposers);
  }

  releaseSnapshot(): Promise<void> {
    return this.replaceSnapshot(undefined, []);
  }

  private replaceSnapshot(
    snapshot: Snapshot | undefined,
    disposers: Disposer[],
  ): Promise<void> {
    const previousDisposers = this.disposers;
    this.snapshot = snapshot;
    this.disposers = disposers;
    return runDisposers(previousDisposers);
  }
}
