import { Gauge } from 'prom-client';
import { getEpochSeconds } from '../../clock';
import type { ServerContext } from '../../ServerContext';
import type { FeedSubscription } from './FeedSubscription';
import type { FeedKind } from './RealtimeState';

type Subscription = FeedSubscription<FeedKind>;
type Sample = [labels: Record<string, string>, value: number];

function listCounts({ compiledFeed }: Subscription) {
  return Object.entries(compiledFeed?.counts ?? {}).flatMap(
    ([record, outcomeCounts]) =>
      Object.entries(outcomeCounts).map(([outcome, count]) => ({
        record,
        outcome,
        count,
      })),
  );
}

export function registerRealtimeMetrics(
  { clock, metrics }: ServerContext,
  getSubscriptions: () => Subscription[],
): void {
  function registerGauge(
    name: string,
    help: string,
    labelNames: string[],
    listSamples: (subscription: Subscription) => Sample[],
  ): Gauge {
    return new Gauge({
      name: `taktline_realtime_${name}`,
      help,
      labelNames: ['feed', ...labelNames],
      registers: [metrics],
      collect() {
        this.reset();
        for (const subscription of getSubscriptions()) {
          for (const [labels, value] of listSamples(subscription)) {
            this.set({ feed: subscription.kind, ...labels }, value);
          }
        }
      },
    });
  }

  registerGauge(
    'feed_up',
    '1 if the last poll returned a valid message',
    [],
    ({ compiledFeed, failure }) => [
      [{}, Number(compiledFeed !== undefined && failure === undefined)],
    ],
  );
  registerGauge(
    'feed_age_seconds',
    'Age of the newest valid message; +Inf without one',
    [],
    ({ compiledFeed }) => [
      [{}, getEpochSeconds(clock) - (compiledFeed?.messageTime ?? -Infinity)],
    ],
  );
  registerGauge(
    'matched_updates',
    'Records of the newest message that match the timetable',
    ['record'],
    subscription =>
      listCounts(subscription)
        .filter(({ outcome }) => outcome === 'matched')
        .map(({ record, count }) => [{ record }, count]),
  );
  registerGauge(
    'unmatched_updates',
    'Records of the newest message that do not match the timetable',
    ['record', 'cause'],
    subscription =>
      listCounts(subscription)
        .filter(({ outcome }) => outcome !== 'matched')
        .map(({ record, outcome, count }) => [
          { record, cause: outcome },
          count,
        ]),
  );
}
