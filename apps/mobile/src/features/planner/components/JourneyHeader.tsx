import type { Journey } from '@taktline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { getJourneyTimes } from '../../../utils/journeyTimes';
import { joinLabels } from '../../../utils/transitLabels';
import { findInterruption } from '../utils/interruption';
import {
  describeJourney,
  describeTransfers,
  formatTimeRange,
} from '../utils/journeyLabels';

interface JourneyHeaderProps {
  journey: Journey;
  nowMs: number;
  /** `Chip`s. */
  children: ReactNode;
}

export function JourneyHeader({
  journey,
  nowMs,
  children,
}: JourneyHeaderProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { describeZones } = useTicketLabels();
  const { departure, durationMinutes } = getJourneyTimes(journey);
  const isInterrupted = findInterruption(journey) !== null;
  const dayLabel =
    !formatter.isSameDay(departure.timeMs, nowMs) &&
    formatter.formatDay(departure.timeMs, nowMs);
  const zoneLabel = journey.zones !== null && describeZones(journey.zones);
  return (
    <Row isSpread canWrap>
      <View style={styles.summary}>
        <View
          accessible
          role="group"
          aria-label={joinLabels([
            dayLabel,
            describeJourney(t, formatter, journey),
            zoneLabel,
          ])}
        >
          {dayLabel && (
            <Text size="caption" weight="semibold">
              {dayLabel}
            </Text>
          )}
          <Text
            size="title"
            weight="bold"
            color={isInterrupted ? 'textSecondary' : 'text'}
            isTabular
            isStruck={isInterrupted}
          >
            {formatTimeRange(formatter, journey)}
          </Text>
          <Text size="caption" color="textSecondary">
            {joinLabels(
              [
                !isInterrupted && formatter.formatDuration(durationMinutes),
                describeTransfers(t, formatter.formatDistance, journey),
                zoneLabel,
              ],
              ' · ',
            )}
          </Text>
        </View>
        <TimeZoneNote timeMs={departure.timeMs} />
      </View>
      <Row canWrap>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '100%' } });
