import type { Journey } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import {
  getEndpointName,
  type JourneyEndpoint,
} from '../../../utils/journeyEndpoint';
import type { JourneyEndpoints } from '../../../utils/journeySearch';
import { getJourneyTimes } from '../../../utils/journeyTimes';
import {
  describeLine,
  describePlatform,
  joinLabels,
} from '../../../utils/transitLabels';
import { describeInterruption, findInterruption } from './interruption';
import { formatTimeRange } from './journeyLabels';
import { buildTimeline, type TimelineSegment } from './timeline';

function describeSegment(
  t: TFunction,
  { formatDistance }: Formatter,
  segment: TimelineSegment,
) {
  if (segment.type === 'transit') {
    const { direction } = segment.leg;
    return [
      describeLine(t, segment.leg),
      ...(direction ? [t('journey.direction', { direction })] : []),
    ].join(' ');
  }
  const walkLeg = segment.type === 'walk' ? segment.leg : segment.walkLeg;
  if (walkLeg) {
    return t('journey.walk', {
      distance: formatDistance(walkLeg.walkMeters ?? 0),
    });
  }
  return t(
    segment.type === 'transfer' && segment.nextLeg.inSeatTransfer
      ? 'journey.inSeatTransfer'
      : 'journey.transferWithoutWalk',
  );
}

/** Plain text that is complete without the app, followed by `link`. */
export function formatShareText(
  t: TFunction,
  formatter: Formatter,
  journey: Journey,
  endpoints: JourneyEndpoints,
  link: string | null,
) {
  const getName = (endpoint: JourneyEndpoint) =>
    endpoint.type === 'currentLocation'
      ? t('journey.senderLocation')
      : getEndpointName(t, endpoint);
  const [fromName, toName] = [getName(endpoints.from), getName(endpoints.to)];
  const interruption = findInterruption(journey);
  const timelineLines = buildTimeline(journey, fromName, toName).flatMap(
    ({ name, time, stop, segment }) => [
      `${formatter.formatTime(time.timeMs)} ${joinLabels([name, stop && describePlatform(t, stop.mode, stop.stopTime)])}`,
      ...(segment ? [`  ${describeSegment(t, formatter, segment)}`] : []),
    ],
  );
  return [
    `${fromName} → ${toName}`,
    joinLabels([
      formatter.formatDateWithYear(getJourneyTimes(journey).departure.timeMs),
      formatTimeRange(formatter, journey),
    ]),
    ...(interruption ? [describeInterruption(t, interruption)] : []),
    '',
    ...timelineLines,
    ...(link ? ['', link] : []),
  ].join('\n');
}
