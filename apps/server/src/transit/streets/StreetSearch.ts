import { getLongitudeScale, METERS_PER_DEGREE } from '@taktline/core';
import FlatQueue from 'flatqueue';
import type { EdgePosition } from './createEdgeFinder';
import type { WalkLocation } from './createWalkLocator';
import { EDGE_HAS_STEPS, type StreetGraph } from './StreetNetwork';

/** Keeps the A* heuristic admissible although it uses one longitude scale. */
const HEURISTIC_METERS_PER_DEGREE = 0.99 * METERS_PER_DEGREE;

/** A shortest-path tree whose arrays are reused by each search. */
export class StreetSearch {
  /** Infinity for a node that the search did not reach. */
  readonly nodeMeters: Float64Array;
  /** The edge that leads to each reached node, or `~i` for the origin's link `i`. */
  readonly parentEdges: Int32Array;
  private readonly isSettled: Uint8Array;
  private readonly reachedNodes: Uint32Array;
  private reachedCount = 0;
  private readonly queue = new FlatQueue<number>();
  private originLinks: EdgePosition[] = [];
  private destination: WalkLocation | undefined;
  private longitudeScale = 1;

  constructor(readonly graph: StreetGraph) {
    const nodeCount = graph.nodes.lats.length;
    this.nodeMeters = new Float64Array(nodeCount).fill(Infinity);
    this.parentEdges = new Int32Array(nodeCount);
    this.isSettled = new Uint8Array(nodeCount);
    this.reachedNodes = new Uint32Array(nodeCount);
  }

  /** Runs Dijkstra's algorithm up to `maxMeters`, or A* when `destination` is given. */
  runSearch(
    origin: WalkLocation,
    maxMeters: number,
    avoidSteps: boolean,
    destination?: WalkLocation,
  ): void {
    const { nodeMeters, isSettled, queue } = this;
    const { nodes, arcs, edges } = this.graph;
    const excludedFlags = avoidSteps ? EDGE_HAS_STEPS : 0;
    const destinationNodes = destination?.links.flatMap(({ edgeIndex }) => [
      edges.fromNodes[edgeIndex],
      edges.toNodes[edgeIndex],
    ]);
    this.initializeSearch(origin, destination);

    let boundMeters = maxMeters;
    while (queue.length > 0 && queue.peekValue()! <= boundMeters) {
      const node = queue.pop()!;
      if (isSettled[node]) {
        continue;
      }
      isSettled[node] = 1;
      if (destination && destinationNodes?.includes(node)) {
        boundMeters = Math.min(boundMeters, this.getMetersTo(destination));
      }
      const endArc = nodes.arcOffsets[node + 1];
      for (let arc = nodes.arcOffsets[node]; arc < endArc; arc++) {
        const edge = arcs.edges[arc];
        if (!(edges.flags[edge] & excludedFlags)) {
          this.relaxNode(
            arcs.toNodes[arc],
            nodeMeters[node] + edges.meters[edge],
            edge,
          );
        }
      }
    }
  }

  /** Exact up to the search's `maxMeters`; an upper bound or Infinity beyond it. */
  getMetersTo({ links }: WalkLocation): number {
    let meters = Infinity;
    for (const link of links) {
      meters = Math.min(
        meters,
        this.getMetersToEdgePosition(link) + link.connectorMeters,
      );
    }
    return meters;
  }

  getMetersToEdgePosition({ edgeIndex, offsetMeters }: EdgePosition): number {
    const { edges } = this.graph;
    let meters = Math.min(
      this.nodeMeters[edges.fromNodes[edgeIndex]] + offsetMeters,
      this.nodeMeters[edges.toNodes[edgeIndex]] +
        (edges.meters[edgeIndex] - offsetMeters),
    );
    for (const link of this.originLinks) {
      if (link.edgeIndex === edgeIndex) {
        meters = Math.min(
          meters,
          link.connectorMeters + Math.abs(link.offsetMeters - offsetMeters),
        );
      }
    }
    return meters;
  }

  private initializeSearch(
    origin: WalkLocation,
    destination: WalkLocation | undefined,
  ): void {
    while (this.reachedCount > 0) {
      const node = this.reachedNodes[--this.reachedCount];
      this.nodeMeters[node] = Infinity;
      this.isSettled[node] = 0;
    }
    this.queue.clear();
    this.originLinks = origin.links;
    this.destination = destination;
    this.longitudeScale = getLongitudeScale(origin.lat);
    const { fromNodes, toNodes, meters } = this.graph.edges;
    origin.links.forEach(
      ({ edgeIndex, offsetMeters, connectorMeters }, linkIndex) => {
        this.relaxNode(
          fromNodes[edgeIndex],
          connectorMeters + offsetMeters,
          ~linkIndex,
        );
        this.relaxNode(
          toNodes[edgeIndex],
          connectorMeters + (meters[edgeIndex] - offsetMeters),
          ~linkIndex,
        );
      },
    );
  }

  private relaxNode(node: number, meters: number, parentEdge: number): void {
    if (meters < this.nodeMeters[node]) {
      if (this.nodeMeters[node] === Infinity) {
        this.reachedNodes[this.reachedCount++] = node;
      }
      this.nodeMeters[node] = meters;
      this.parentEdges[node] = parentEdge;
      this.queue.push(node, meters + this.estimateRemainingMeters(node));
    }
  }

  private estimateRemainingMeters(node: number): number {
    if (!this.destination) {
      return 0;
    }
    const { lats, lons } = this.graph.nodes;
    const x = (lons[node] - this.destination.lon) * this.longitudeScale;
    const y = lats[node] - this.destination.lat;
    return Math.sqrt(x * x + y * y) * HEURISTIC_METERS_PER_DEGREE;
  }
}
