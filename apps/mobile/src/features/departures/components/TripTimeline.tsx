import type { StopTime, Trip } from '@taktline/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card } from '../../../components/ui';
import { getLineStrokeColor, useTheme } from '../../../theme';
import { TripStopRow, type StopMark } from './TripStopRow';

interface TripTimelineProps {
  trip: Trip;
  fromIndex: number;
  toIndex: number;
  /** Marks `toIndex` as the alighting stop. */
  hasDestination: boolean;
  nextStopIndex: number | null;
  onOpenStop(stopId: string): void;
}

export function TripTimeline({
  trip,
  fromIndex,
  toIndex,
  hasDestination,
  nextStopIndex,
  onOpenStop,
}: TripTimelineProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenStopCount = isExpanded ? 0 : fromIndex;
  const lastIndex = trip.stopTimes.length - 1;

  /** The color of the rail from the stop at `index` to the next one. */
  function getRailColor(index: number) {
    if (index < 0 || index === lastIndex) {
      return null;
    }
    return index >= fromIndex && index < toIndex
      ? getLineStrokeColor(trip, theme)
      : theme.colors.borderStrong;
  }

  const listMarks = ({ cancelled }: StopTime, index: number): StopMark[] =>
    (
      [
        cancelled && !trip.cancelled && 'skipped',
        !cancelled && hasDestination && index === fromIndex && 'boardHere',
        !cancelled && hasDestination && index === toIndex && 'alightHere',
        index > 0 && index === nextStopIndex && 'nextStopBadge',
      ] as const
    ).filter(mark => mark !== false);

  return (
    <>
      {hiddenStopCount > 0 && (
        <Button
          label={t('trip.earlierStops', { count: hiddenStopCount })}
          icon={ChevronUp}
          variant="tinted"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Card style={styles.card}>
        {trip.stopTimes.map(
          (stopTime, index) =>
            index >= hiddenStopCount && (
              <TripStopRow
                key={index}
                mode={trip.mode}
                stopTime={stopTime}
                event={
                  index === toIndex || index === lastIndex
                    ? 'arrival'
                    : 'departure'
                }
                marks={listMarks(stopTime, index)}
                previousColor={getRailColor(index - 1)}
                color={getRailColor(index)}
                onPress={onOpenStop}
              />
            ),
        )}
      </Card>
    </>
  );
}

// Each row ends with its own spacing.
const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
