import { STOP_POSITIONS } from './scenarioArbitrary';

const getStraightMeters = (fromStopId, toStopId) =>
  Math.abs(STOP_POSITIONS[fromStopId] - STOP_POSITIONS[toStopId]);
const isNearby = (fromStopId, toStopId) =>
  getStraightMeters(fromStopId, toStopId) <= 500;
const getWalkMeters = (fromStopId, toStopId) =>
  Math.round(getStraightMeters(fromStopId, toStopId) * 1.3);
const getWalkSeconds = (fromStopId, toStopId, walkSpeed) =>
  Math.ceil(getWalkMeters(fromStopId, toStopId) / walkSpeed);

/** Applies updates, closures and options. Times become seconds after midnight. */
function listUsableTrips(
  { trips, updates, closures, inaccessibleStopId },
  { modes, stepFree },
) {
  return trips
    .filter(trip => (updates[trip.id]?.status ?? 'running') === 'running')
    .filter(
      trip =>
        modes.includes(trip.isTram ? 'tram' : 'bus') &&
        !(stepFree && trip.isInaccessible),
    )
    .map(trip => ({
      ...trip,
      plannedStart: trip.stopTimes[0].departure,
      stopTimes: trip.stopTimes.map(
        ({ stopId, arrival, departure, canBoard, canAlight }, position) => {
          const delay = updates[trip.id]?.delayMinutes[position] ?? 0;
          const isOpen = minutes =>
            stopId !== updates[trip.id]?.skippedStopId &&
            !(stepFree && stopId === inaccessibleStopId) &&
            !closures.some(
              closure =>
                closure.stopId === stopId &&
                (closure.lineId ?? trip.lineId) === trip.lineId &&
                closure.start <= minutes &&
                minutes < closure.end,
            );
          return {
            stopId,
            arrival: (arrival + delay) * 60,
            departure: (departure + delay) * 60,
            canBoard: canBoard && isOpen(departure + delay),
            canAlight: canAlight && isOpen(arrival + delay),
          };
        },
      ),
    }));
}

function getRequiredSeconds(
  rules,
  arrival,
  departure,
  { walkSpeed, extraTransferSeconds },
) {
  const matchesSide = (side, { stopId, trip }) =>
    side.stopId === stopId &&
    (side.lineId ?? trip.lineId) === trip.lineId &&
    (side.tripId ?? trip.id) === trip.id;
  const getRank = ({ from, to }) =>
    [from, to].reduce(
      (rank, side) => rank + (side.tripId ? 3 : side.lineId ? 1 : 0),
      0,
    );
  const walkSeconds = getWalkSeconds(
    arrival.stopId,
    departure.stopId,
    walkSpeed,
  );
  const matchingRules = rules.filter(
    rule => matchesSide(rule.from, arrival) && matchesSide(rule.to, departure),
  );
  if (matchingRules.length === 0) {
    return isNearby(arrival.stopId, departure.stopId)
      ? Math.max(120, walkSeconds + 60) + extraTransferSeconds
      : Infinity;
  }
  const slowdownSeconds = Math.max(
    0,
    walkSeconds - getWalkSeconds(arrival.stopId, departure.stopId, 1.25),
  );
  const topRank = Math.max(...matchingRules.map(getRank));
  return Math.max(
    ...matchingRules
      .filter(rule => getRank(rule) === topRank)
      .map(
        rule =>
          ({
            1: 0,
            2: rule.minutes * 60 + slowdownSeconds + extraTransferSeconds,
            3: Infinity,
          })[rule.type],
      ),
  );
}

function enumerateJourneys(scenario, { from, to, options }) {
  const trips = listUsableTrips(scenario, options);
  const departures = trips
    .flatMap(trip =>
      trip.stopTimes
        .slice(0, -1)
        .map((stopTime, position) => ({ ...stopTime, trip, position })),
    )
    .filter(stopTime => stopTime.canBoard);
  const journeys = [];

  function visitArrival(stopTime, journey) {
    const { stopId, arrival } = stopTime;
    if (isNearby(stopId, to)) {
      journeys.push({
        departure: journey.departure,
        arrival: arrival + getWalkSeconds(stopId, to, options.walkSpeed),
        changes: journey.changes,
        walkMeters: journey.walkMeters + getWalkMeters(stopId, to),
      });
    }
    for (const next of journey.changes < options.maxChanges ? departures : []) {
      if (
        next.departure >= arrival &&
        next.departure >=
          arrival + getRequiredSeconds(scenario.rules, stopTime, next, options)
      ) {
        const walkMeters =
          journey.walkMeters + getWalkMeters(stopId, next.stopId);
        visitTrip(next.trip, next.position, {
          ...journey,
          changes: journey.changes + 1,
          walkMeters,
        });
      }
    }
  }

  function visitTrip(trip, position, previous) {
    if (previous.tripIds.includes(trip.id)) {
      return;
    }
    const journey = { ...previous, tripIds: [...previous.tripIds, trip.id] };
    for (const stopTime of trip.stopTimes
      .slice(position + 1)
      .filter(({ canAlight }) => canAlight)) {
      visitArrival({ ...stopTime, trip }, journey);
    }
    for (const [, nextTripId] of scenario.inSeatLinks.filter(
      ([tripId]) => tripId === trip.id,
    )) {
      const next = trips.find(({ id }) => id === nextTripId);
      if (
        next?.plannedStart >= trip.plannedStart &&
        next.stopTimes[0].departure >= trip.stopTimes.at(-1).arrival
      ) {
        visitTrip(next, 0, journey);
      }
    }
  }

  for (const { stopId, departure, trip, position } of departures.filter(next =>
    isNearby(from, next.stopId),
  )) {
    visitTrip(trip, position, {
      departure: departure - getWalkSeconds(from, stopId, options.walkSpeed),
      changes: 0,
      walkMeters: getWalkMeters(from, stopId),
      tripIds: [],
    });
  }
  return journeys;
}

/** Enumerates every journey of the day and keeps the Pareto-optimal ones, each with its least walking. */
export function findJourneysByBruteForce(scenario, query) {
  const { from, to, options } = query;
  const directWalkSeconds = isNearby(from, to)
    ? getWalkSeconds(from, to, options.walkSpeed)
    : Infinity;
  const optimalJourneys = [];
  const sortedJourneys = enumerateJourneys(scenario, query)
    .filter(({ departure, arrival }) => arrival - departure < directWalkSeconds)
    .sort(
      (left, right) =>
        left.arrival - right.arrival ||
        right.departure - left.departure ||
        left.changes - right.changes ||
        left.walkMeters - right.walkMeters,
    );
  for (const journey of sortedJourneys) {
    if (
      !optimalJourneys.some(
        other =>
          other.departure >= journey.departure &&
          other.changes <= journey.changes,
      )
    ) {
      optimalJourneys.push(journey);
    }
  }
  return optimalJourneys;
}
