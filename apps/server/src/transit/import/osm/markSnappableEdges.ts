import type { Coordinates } from '@taktline/core';
import { getPoint } from '../../geometry/PointArrays';
import { createEdgeFinder } from '../../streets/createEdgeFinder';
import { MAX_STOP_SNAP_METERS } from '../../streets/createWalkLocator';
import {
  EDGE_HAS_STEPS,
  EDGE_IS_SNAPPABLE,
  EDGE_IS_SNAPPABLE_STEP_FREE,
  type StreetGraph,
} from '../../streets/StreetNetwork';
import { DisjointSets } from '../collections/DisjointSets';

/** A major component has at least this share of the longest component's length. */
const MAJOR_COMPONENT_SHARE = 0.1;

function findComponents({ nodes, edges }: StreetGraph, excludedFlags: number) {
  const sets = new DisjointSets(nodes.lats.length);
  const includedEdges = [...edges.flags.keys()].filter(
    edge => !(edges.flags[edge] & excludedFlags),
  );
  includedEdges.forEach(edge =>
    sets.mergeSets(edges.fromNodes[edge], edges.toNodes[edge]),
  );
  const edgeComponents = edges.fromNodes.map(node => sets.findRoot(node));
  const componentMeters = new Float64Array(nodes.lats.length);
  for (const edge of includedEdges) {
    componentMeters[edgeComponents[edge]] += edges.meters[edge];
  }
  const minMeters =
    MAJOR_COMPONENT_SHARE *
    componentMeters.reduce((first, second) => Math.max(first, second));
  return {
    edgeComponents,
    isInMajorComponent: (edge: number) =>
      componentMeters[edgeComponents[edge]] >= minMeters,
  };
}

/**
 * Excludes fragments, such as a platform or a courtyard that joins no street,
 * from snapping: a position that snaps to one would be unreachable. A minor component
 * stays only if it has a stop and no major component is near, as on an island.
 */
export function markSnappableEdges(
  graph: StreetGraph,
  stopPositions: Coordinates[],
): void {
  const { flags, fromNodes, toNodes } = graph.edges;
  const { edgeComponents, isInMajorComponent } = findComponents(graph, 0);
  const majorFlags = flags.map((edgeFlags, edge) =>
    isInMajorComponent(edge) ? edgeFlags : 0,
  );
  const findEdges = createEdgeFinder(graph);
  const findMajorEdges = createEdgeFinder({
    ...graph,
    edges: { ...graph.edges, flags: majorFlags },
  });
  const isNearMajorComponent = (node: number) =>
    findMajorEdges(
      getPoint(graph.nodes, node),
      MAX_STOP_SNAP_METERS,
      EDGE_IS_SNAPPABLE,
    ).length > 0;

  const isolatedComponents = new Set<number>();
  for (const position of stopPositions) {
    const [link] = findEdges(position, MAX_STOP_SNAP_METERS, EDGE_IS_SNAPPABLE);
    if (link && !isInMajorComponent(link.edgeIndex)) {
      isolatedComponents.add(edgeComponents[link.edgeIndex]);
    }
  }
  edgeComponents.forEach((component, edge) => {
    if (
      isolatedComponents.has(component) &&
      [fromNodes[edge], toNodes[edge]].some(isNearMajorComponent)
    ) {
      isolatedComponents.delete(component);
    }
  });

  const stepFreeComponents = findComponents(graph, EDGE_HAS_STEPS);
  edgeComponents.forEach((component, edge) => {
    if (!isInMajorComponent(edge) && !isolatedComponents.has(component)) {
      flags[edge] &= ~EDGE_IS_SNAPPABLE;
    } else if (
      flags[edge] === EDGE_IS_SNAPPABLE &&
      (stepFreeComponents.isInMajorComponent(edge) ||
        isolatedComponents.has(component))
    ) {
      flags[edge] |= EDGE_IS_SNAPPABLE_STEP_FREE;
    }
  });
}
