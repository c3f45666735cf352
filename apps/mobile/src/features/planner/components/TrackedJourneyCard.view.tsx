import { HOUR_MS, MINUTE_MS } from '@taktline/core';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RealtimeBadge } from '../../../components/common/RealtimeBadge';
import {
  Badge,
  Card,
  IconButton,
  LineBadge,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TrackedJourney } from '../../../store/trackedJourneyStore';
import { useStyles, type Theme } from '../../../theme';
import { getEndpointName } from '../../../utils/journeyEndpoint';
import { getJourneyTimes } from '../../../utils/journeyTimes';
import {
  describeLine,
  describeRealtimeStatus,
  joinLabels,
} from '../../../utils/transitLabels';
import { getJourneySteps } from '../tracking/journeySteps';
import { describeBoarding, describeStep } from '../tracking/stepLabels';
import { findInterruption, type Interruption } from '../utils/interruption';
import { InterruptionBanner } from './InterruptionBanner';

/** Three missed refreshes. */
const MAX_REALTIME_AGE_MS = 2 * MINUTE_MS;

interface TrackedJourneyCardViewProps {
  tracked: TrackedJourney;
  nowMs: number;
  isOnline: boolean;
  onOpen(): void;
  onStop(): void;
  onShowAlternatives(interruption: Interruption): void;
}

export function TrackedJourneyCardView({
  tracked,
  nowMs,
  isOnline,
  onOpen,
  onStop,
  onShowAlternatives,
}: TrackedJourneyCardViewProps) {
  const { journey, updatedAtMs } = tracked;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const destination = getEndpointName(t, tracked.to);
  const interruption = findInterruption(journey);
  const step = getJourneySteps(journey, destination).find(
    ({ endTimeMs }) => endTimeMs > nowMs,
  );
  const nextLeg = step?.nextLeg;
  const boardingLabels = step ? describeBoarding(t, formatter, step) : [];
  const isCurrent = isOnline && nowMs - updatedAtMs < MAX_REALTIME_AGE_MS;
  const formatDayAndTime = (timeMs: number) =>
    joinLabels([
      !formatter.isSameDay(timeMs, nowMs) && formatter.formatDay(timeMs, nowMs),
      formatter.formatTime(timeMs),
    ]);

  const headingLabels = [
    t('tracking.destination', { destination }),
    !interruption &&
      t('journey.arrival', {
        time: formatDayAndTime(getJourneyTimes(journey).arrival.timeMs),
      }),
  ];
  const title = step
    ? describeStep(t, formatter, step)
    : t(interruption ? 'tracking.interrupted' : 'tracking.arrived');
  const ageLabels = isCurrent
    ? []
    : [
        !isOnline && t('errors.no_connection'),
        t('tracking.updatedAt', { time: formatDayAndTime(updatedAtMs) }),
      ];

  function formatCountdown(formatDuration: (minutes: number) => string) {
    if (!step || !isCurrent || step.endTimeMs - nowMs > 12 * HOUR_MS) {
      return null;
    }
    const minutes = Math.floor((step.endTimeMs - nowMs) / MINUTE_MS);
    return minutes === 0
      ? t('planner.time.now')
      : t('planner.time.offset', { duration: formatDuration(minutes) });
  }
  const countdown = formatCountdown(formatter.formatDuration);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinLabels([
          ...headingLabels,
          title,
          formatCountdown(formatter.formatSpokenDuration),
          step && isCurrent && describeRealtimeStatus(t, formatter, step.time),
          nextLeg && describeLine(t, nextLeg),
          ...boardingLabels,
          ...ageLabels,
        ])}
        onPress={onOpen}
        style={styles.content}
      >
        <Text size="caption" color="textSecondary" style={styles.heading}>
          {joinLabels(headingLabels, ' · ')}
        </Text>
        <Text size="headline" weight="bold">
          {title}
        </Text>
        {nextLeg && (
          <Row canWrap>
            <LineBadge line={nextLeg} />
            <Text size="label">{boardingLabels[0]}</Text>
            <Text size="label" weight="semibold">
              {joinLabels(boardingLabels.slice(1), ' · ')}
            </Text>
          </Row>
        )}
        <Row canWrap>
          {countdown && <Badge tone="primary" label={countdown} />}
          {step && isCurrent && <RealtimeBadge time={step.time} />}
          {!isCurrent && <Badge label={joinLabels(ageLabels, ' · ')} />}
        </Row>
      </Touchable>
      <View style={styles.stopButton}>
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('tracking.stop')}
          onPress={onStop}
        />
      </View>
      {interruption && (
        <InterruptionBanner
          interruption={interruption}
          onShowAlternatives={onShowAlternatives}
        />
      )}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, paddingVertical: 14 },
    content: { gap: 6 },
    heading: { marginRight: spacing.xl },
    stopButton: { position: 'absolute', top: 0, right: 0 },
  });
