export const EDGE_HAS_STEPS = 1;
/** A walk may start or end on the edge. Tunnels, for example, can only be passed through. */
export const EDGE_IS_SNAPPABLE = 2;
/** The edge is snappable and connects to the surrounding streets without steps. */
export const EDGE_IS_SNAPPABLE_STEP_FREE = 4;

/** An undirected graph of walkable ways. Nodes are junctions and dead ends. */
export interface StreetGraph {
  nodes: {
    lats: Float64Array;
    lons: Float64Array;
    /** Node `n` has the arcs from `arcOffsets[n]` up to `arcOffsets[n + 1]`. */
    arcOffsets: Int32Array;
  };
  /** Each edge has one arc per direction. */
  arcs: { toNodes: Int32Array; edges: Int32Array };
  edges: {
    fromNodes: Int32Array;
    toNodes: Int32Array;
    meters: Float32Array;
    flags: Uint8Array;
    /** Edge `e` has the points from `pointOffsets[e]` up to `pointOffsets[e + 1]`. */
    pointOffsets: Int32Array;
  };
  points: { lats: Float64Array; lons: Float64Array };
  /** A Flatbush index of the edges' bounding boxes. */
  edgeTreeData: Uint8Array;
}

/** Indexed like the timetable's stops. */
interface WalkStops {
  /** NaN unless the stop is a platform of a served station and has coordinates. */
  lats: Float64Array;
  lons: Float64Array;
  /** 1 where `wheelchair_boarding` is 1. */
  isWheelchairAccessible: Uint8Array;
  /** Stop `s` has the entrances from `entranceOffsets[s]` up to `entranceOffsets[s + 1]`. */
  entranceOffsets: Int32Array;
  entrances: { lats: Float64Array; lons: Float64Array; hasSteps: Uint8Array };
}

export interface StreetNetwork {
  /** Null when the region has no OSM extract. */
  graph: StreetGraph | null;
  stops: WalkStops;
}
