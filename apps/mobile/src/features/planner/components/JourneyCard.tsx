import type { Journey } from '@taktline/core';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RealtimeBadge } from '../../../components/common/RealtimeBadge';
import { Badge, Card, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import { getBadgeTime, getJourneyTimes } from '../../../utils/journeyTimes';
import {
  describeRealtimeStatus,
  joinLabels,
} from '../../../utils/transitLabels';
import { describeFare } from '../utils/fareLabels';
import { findInterruption } from '../utils/interruption';
import type { JourneyFare } from '../utils/journeyFare';
import {
  describeJourney,
  describeTransfers,
  formatTimeRange,
} from '../utils/journeyLabels';
import { getJourneyNotes } from '../utils/journeyNotes';
import { FareHint } from './FareHint';
import { LegSummary } from './LegSummary';
import { NoteBadge } from './NoteBadge';

interface JourneyCardProps {
  journey: Journey;
  fare?: JourneyFare | null;
  hasDeparted: boolean;
  isLastJourney: boolean;
  isStepFree: boolean;
  onPress(journey: Journey): void;
}

export const JourneyCard = memo(function JourneyCardContent({
  journey,
  fare,
  hasDeparted,
  isLastJourney,
  isStepFree,
  onPress,
}: JourneyCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const { departure, arrival, durationMinutes } = getJourneyTimes(journey);
  const isInterrupted = findInterruption(journey) !== null;
  const badgeTime = isInterrupted || hasDeparted ? null : getBadgeTime(journey);
  const realtimeLabel = badgeTime
    ? describeRealtimeStatus(t, formatter, badgeTime.time)
    : '';
  const notes = getJourneyNotes(journey, { isLastJourney, isStepFree });
  const timeColor = isInterrupted || hasDeparted ? 'textSecondary' : 'text';
  const nextDayLabel =
    !formatter.isSameDay(arrival.timeMs, departure.timeMs) &&
    t('journey.arrivesNextDay');

  return (
    <Card
      onPress={() => onPress(journey)}
      accessibilityLabel={joinLabels([
        describeJourney(t, formatter, journey),
        nextDayLabel,
        hasDeparted && t('journey.departed'),
        badgeTime?.isArrival
          ? t('transit.arrivalDelay', { delay: realtimeLabel })
          : realtimeLabel,
        ...notes.map(note => t(`journey.notes.${note}`)),
        fare && describeFare(t, formatter, fare),
      ])}
      style={styles.card}
    >
      <Row isSpread canWrap>
        <Row canWrap>
          <Text
            size="title"
            weight="bold"
            color={timeColor}
            isTabular
            isStruck={isInterrupted}
          >
            {formatTimeRange(formatter, journey)}
          </Text>
          {departure.delayMinutes !== 0 && (
            <Text size="caption" color="textSecondary" isTabular isStruck>
              {formatter.formatTime(departure.plannedTimeMs)}
            </Text>
          )}
        </Row>
        <Text weight="bold" color={timeColor}>
          {formatter.formatDuration(durationMinutes)}
        </Text>
      </Row>
      <LegSummary legs={journey.legs} />
      <Row canWrap>
        {hasDeparted && <Badge label={t('journey.departed')} />}
        {badgeTime && <RealtimeBadge {...badgeTime} />}
        {notes.map(note => (
          <NoteBadge key={note} note={note} />
        ))}
        <Text size="caption" color="textSecondary">
          {joinLabels(
            [
              describeTransfers(t, formatter.formatDistance, journey),
              nextDayLabel,
            ],
            ' · ',
          )}
        </Text>
        {fare && <FareHint fare={fare} />}
      </Row>
    </Card>
  );
}, isEqual);

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: 14 } });
