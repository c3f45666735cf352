import { AlertEffect } from '../realtime/decodeFeedMessage';
import type { FeedContext } from '../realtime/FeedContext';
import type { FeedAlert, FeedEntity } from '../realtime/feedTypes';
import { DAY_SECONDS } from '../timetable/serviceDays';
import {
  UNBOUNDED_PERIOD,
  type AlertDefinition,
  type Period,
  type Translation,
} from './AlertDefinition';
import { compileAlert, type CompiledAlert } from './compileAlert';

/** Producers write a far date, such as the year 3000, for "until further notice". */
const HORIZON_SECONDS = 3650 * DAY_SECONDS;

function parsePeriods(
  timeRanges: FeedAlert['activePeriod'],
  currentTime: number,
): Period[] {
  const horizonTime = currentTime + HORIZON_SECONDS;
  return (timeRanges ?? [UNBOUNDED_PERIOD])
    .map(({ start, end }) => ({
      start: start || -Infinity,
      end: end && end < horizonTime ? end : Infinity,
    }))
    .filter(({ start, end }) => start < Math.min(end, horizonTime))
    .sort((left, right) => left.start - right.start);
}

function parseTranslations(
  translatedString: FeedAlert['headerText'],
): Translation[] {
  return (translatedString?.translation ?? [])
    .map(({ text, language }) => ({
      text: text.replace(/\r\n?/g, '\n').trim(),
      language,
    }))
    .filter(({ text }) => text !== '');
}

function parseAlert(
  id: string,
  alert: FeedAlert,
  currentTime: number,
): AlertDefinition {
  const headers = parseTranslations(alert.headerText);
  const descriptions = parseTranslations(alert.descriptionText);
  return {
    id,
    headers:
      headers.length > 0
        ? headers
        : descriptions.map(({ text, language }) => ({
            text: text.split('\n')[0],
            language,
          })),
    descriptions,
    impactPeriods: parsePeriods(
      alert.impactPeriod ?? alert.communicationPeriod ?? alert.activePeriod,
      currentTime,
    ),
    communicationPeriods: parsePeriods(alert.communicationPeriod, currentTime),
    // A trip descriptor that holds only `route_id` means the whole route.
    informedEntities: (alert.informedEntity ?? []).map(entity => ({
      ...entity,
      routeId: entity.routeId || entity.trip?.routeId,
    })),
    isNoService: alert.effect === AlertEffect.NO_SERVICE,
  };
}

export function compileFeedAlerts(
  context: FeedContext,
  entities: FeedEntity[],
): CompiledAlert[] {
  const idCounts = new Map<string, number>();
  return entities.flatMap(({ id, alert }) => {
    if (!alert) {
      return [];
    }
    // Clients look an alert up by its id, so a repeated one gets a suffix.
    const idCount = (idCounts.get(id) ?? 0) + 1;
    idCounts.set(id, idCount);
    const uniqueId = idCount === 1 ? id : `${id}~${idCount}`;
    return compileAlert(
      context,
      parseAlert(uniqueId, alert, context.currentTime),
    );
  });
}
