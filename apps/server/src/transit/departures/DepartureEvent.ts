/** Times are epoch seconds, both inclusive. */
export interface DepartureWindow {
  stationIndex: number;
  startTime: number;
  endTime: number;
}

/** A reference to one departure, cheap enough to create for a whole window. */
export interface DepartureEvent {
  /** The predicted departure, else the planned one. */
  time: number;
  tripIndex: number;
  serviceDay: number;
  lineIndex: number;
  /** `NO_INDEX` for a trip without a realtime update. */
  overlayTripIndex: number;
  stopIndex: number;
  /** The index of the stop within the trip. */
  position: number;
  /** True for a cancelled trip and for a skipped stop. */
  isCancelled: boolean;
}
