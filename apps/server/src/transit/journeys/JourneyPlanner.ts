import type { Journey, JourneysResponse } from '@taktline/core';
import { EMPTY_ALERT_INDEX } from '../alerts/AlertIndex';
import { NetworkCache } from '../routing/network/NetworkCache';
import type { TransferOptions } from '../routing/RoutingOptions';
import type { Snapshot } from '../snapshot/Snapshot';
import { createWalkRouter, type WalkRouter } from '../streets/createWalkRouter';
import { EMPTY_OVERLAY } from '../timetable/createRealtimeOverlay';
import type { JourneyContext, JourneyRealtime } from './JourneyContext';
import type { JourneyReference } from './journeyIds';
import type { JourneyQuery } from './JourneyQuery';
import { planJourneys } from './planJourneys';
import { refreshJourney } from './refreshJourney';

export type RoutingSnapshot = Pick<Snapshot, 'timetable' | 'streets'>;

/** Answers journey requests synchronously. Each routing worker owns one. */
export class JourneyPlanner {
  realtime: JourneyRealtime = {
    overlay: EMPTY_OVERLAY,
    alertIndex: EMPTY_ALERT_INDEX,
  };
  private readonly networks: NetworkCache;
  private readonly walkRouter: WalkRouter;

  constructor(private readonly snapshot: RoutingSnapshot) {
    this.networks = new NetworkCache(snapshot.timetable);
    this.walkRouter = createWalkRouter(snapshot.streets);
  }

  /** Builds the routes around `epochSeconds` ahead of the first search. */
  prepareRoutes(epochSeconds: number): void {
    this.networks.getNetworks(epochSeconds, this.realtime.overlay);
  }

  planJourneys(query: JourneyQuery): JourneysResponse {
    return planJourneys(
      this.createContext(query.options),
      this.networks,
      query,
    );
  }

  refreshJourney(reference: JourneyReference): Journey {
    return refreshJourney(this.createContext(reference.options), reference);
  }

  private createContext(options: TransferOptions): JourneyContext {
    const { timetable, streets } = this.snapshot;
    const { overlay, alertIndex } = this.realtime;
    return {
      timetable,
      streets,
      walkRouter: this.walkRouter,
      overlay,
      alertIndex,
      options,
    };
  }
}
