import type { Journey } from '@taktline/core';
import type { ReactNode } from 'react';
import { TimelineRow } from '../../../../components/common/TimelineRow';
import { Card } from '../../../../components/ui';
import { getLineStrokeColor, useTheme, type Theme } from '../../../../theme';
import type { TransitLeg } from '../../../../utils/transitLeg';
import { buildTimeline, type TimelineSegment } from '../../utils/timeline';
import { TransitSegment } from './TransitSegment';
import { WalkSegment } from './WalkSegment';

export interface JourneyTimelineProps {
  journey: Journey;
  fromName: string;
  toName: string;
  /** Marks the legs that are not known to be step-free. */
  isStepFree: boolean;
  onOpenTrip(leg: TransitLeg): void;
  renderTransferAction?(nextLeg: TransitLeg): ReactNode;
}

/** The vehicle's color while the rider is on board; null on foot. */
function getSegmentColor(segment: TimelineSegment | null, theme: Theme) {
  if (segment?.type === 'transit') {
    return getLineStrokeColor(segment.leg, theme);
  }
  return segment?.type === 'transfer' && segment.nextLeg.inSeatTransfer
    ? getLineStrokeColor(segment.nextLeg, theme)
    : null;
}

export function JourneyTimeline({
  journey,
  fromName,
  toName,
  isStepFree,
  onOpenTrip,
  renderTransferAction,
}: JourneyTimelineProps) {
  const theme = useTheme();
  const entries = buildTimeline(journey, fromName, toName);
  const colors = entries.map(({ segment }) => getSegmentColor(segment, theme));

  function renderSegment(segment: TimelineSegment) {
    switch (segment.type) {
      case 'transit':
        return (
          <TransitSegment
            leg={segment.leg}
            isStepFree={isStepFree}
            onOpenTrip={onOpenTrip}
          />
        );
      case 'walk':
        return <WalkSegment walkLeg={segment.leg} isStepFree={isStepFree} />;
      case 'transfer':
        return (
          <WalkSegment
            walkLeg={segment.walkLeg}
            nextLeg={segment.nextLeg}
            isStepFree={isStepFree}
            action={
              !segment.nextLeg.inSeatTransfer &&
              renderTransferAction?.(segment.nextLeg)
            }
          />
        );
    }
  }

  return (
    <Card>
      {entries.map((entry, index) => (
        <TimelineRow
          key={index}
          point={entry}
          previousColor={colors[index - 1] ?? null}
          color={colors[index] ?? null}
          isWalk={entry.segment !== null && colors[index] === null}
        >
          {entry.segment && renderSegment(entry.segment)}
        </TimelineRow>
      ))}
    </Card>
  );
}
