import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Icon,
  LineBadge,
  Row,
  Text,
  Touchable,
} from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../../theme';
import { getLegDeparture, getLegMinutes } from '../../../../utils/journeyTimes';
import { describeLine, joinLabels } from '../../../../utils/transitLabels';
import type { TransitLeg } from '../../../../utils/transitLeg';
import { getStepFreeNote } from '../../utils/journeyNotes';
import { NoteBadge } from '../NoteBadge';
import { IntermediateStops } from './IntermediateStops';

interface TransitSegmentProps {
  leg: TransitLeg;
  isStepFree: boolean;
  onOpenTrip(leg: TransitLeg): void;
}

export function TransitSegment({
  leg,
  isStepFree,
  onOpenTrip,
}: TransitSegmentProps) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatter();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const intermediateStopTimes = leg.stopTimes.slice(1, -1);
  const skippedStopNames = leg.stopTimes
    .filter(stopTime => stopTime.cancelled)
    .map(stopTime => stopTime.name);
  const isPartlyServed =
    skippedStopNames.length > 0 &&
    skippedStopNames.length < leg.stopTimes.length;
  const direction = leg.direction
    ? t('journey.direction', { direction: leg.direction })
    : null;
  const stopCount = t('journey.stops', { count: leg.stopTimes.length - 1 });
  const { status } = getLegDeparture(leg);
  const statusLabel =
    !leg.cancelled &&
    (status === 'scheduled' || status === 'onTime') &&
    t(`transit.${status}`);
  const summary = (
    <Text size="caption" color="textSecondary">
      {joinLabels(
        [stopCount, formatDuration(getLegMinutes(leg)), statusLabel],
        ' · ',
      )}
    </Text>
  );

  return (
    <>
      <Touchable
        aria-label={joinLabels([describeLine(t, leg), direction])}
        accessibilityHint={t('journey.openTripHint')}
        onPress={() => onOpenTrip(leg)}
        style={styles.line}
      >
        <Row canWrap style={styles.lineLabels}>
          <LineBadge line={leg} />
          <Text size="label">{direction}</Text>
        </Row>
        <Icon icon={ChevronRight} size={14} color="textSecondary" />
      </Touchable>
      <Row canWrap>
        {isPartlyServed ? (
          <Badge
            tone="danger"
            icon={X}
            label={t('journey.skippedStops', {
              stops: skippedStopNames.join(', '),
            })}
          />
        ) : (
          leg.cancelled && <NoteBadge note="cancelled" />
        )}
        {leg.alertIds.length > 0 && <NoteBadge note="disruption" />}
        {isStepFree && !leg.stepFree && (
          <NoteBadge note={getStepFreeNote([leg])} />
        )}
      </Row>
      {intermediateStopTimes.length > 0 ? (
        <Touchable
          aria-label={joinLabels([
            stopCount,
            formatSpokenDuration(getLegMinutes(leg)),
          ])}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          {summary}
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={14}
            color="textSecondary"
          />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {isExpanded && <IntermediateStops stopTimes={intermediateStopTimes} />}
    </>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginTop: -spacing.xs,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    lineLabels: { flexShrink: 1 },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: sizes.touchTarget,
      marginBottom: -spacing.xs,
      paddingTop: spacing.xs,
      paddingBottom: 20,
    },
  });
