import { workerData } from 'node:worker_threads';
import { ApiError } from '../http/ApiError';
import { iterateWarmUpQueries } from '../transit/journeys/iterateWarmUpQueries';
import { JourneyPlanner } from '../transit/journeys/JourneyPlanner';
import { compactJourney } from '../transit/journeys/records/compactJourney';
import type {
  RoutingRequest,
  RoutingResult,
  RoutingTask,
} from '../transit/journeys/routingMessages';

const planner = new JourneyPlanner(workerData);
const encoder = new TextEncoder();
let realtimeVersion = 0;

function handleRequest(request: RoutingRequest): object {
  switch (request.type) {
    case 'prepare':
      planner.prepareRoutes(request.time);
      for (const query of iterateWarmUpQueries(
        workerData.timetable,
        request.time,
      )) {
        handleRequest({ type: 'plan', query });
      }
      return {};
    case 'plan': {
      const page = planner.planJourneys(request.query);
      return { ...page, journeys: page.journeys.map(compactJourney) };
    }
    case 'refresh':
      return {
        journey: compactJourney(planner.refreshJourney(request.reference)),
      };
  }
}

export function runRoutingTask(task: RoutingTask): RoutingResult {
  if (task.realtimeVersion > realtimeVersion) {
    if (!task.realtime) {
      return { type: 'realtimeMissing' };
    }
    planner.realtime = task.realtime;
    realtimeVersion = task.realtimeVersion;
  }
  try {
    return {
      type: 'success',
      body: encoder.encode(JSON.stringify(handleRequest(task.request))),
    };
  } catch (error) {
    // Cloning an Error to another thread drops its own properties.
    if (error instanceof ApiError) {
      return {
        type: 'error',
        error: [error.statusCode, error.code, error.message, error.options],
      };
    }
    throw error;
  }
}
