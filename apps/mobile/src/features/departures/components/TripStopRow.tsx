import type { StopTime, TransitMode } from '@taktline/core';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TimelineRailProps } from '../../../components/common/TimelineRail';
import {
  TimelineRow,
  type TimelinePoint,
} from '../../../components/common/TimelineRow';
import { Badge, Row, Touchable } from '../../../components/ui';
import { useStyles, type Theme } from '../../../theme';
import { getArrivalTime, getDepartureTime } from '../../../utils/eventTime';

const MARK_TONES = {
  skipped: 'danger',
  boardHere: 'primary',
  alightHere: 'primary',
  nextStopBadge: 'success',
} as const;

export type StopMark = keyof typeof MARK_TONES;

interface TripStopRowProps extends TimelineRailProps {
  mode: TransitMode;
  stopTime: StopTime;
  event: TimelinePoint['event'];
  marks: StopMark[];
  onPress(stopId: string): void;
}

function TripStopRowContent({
  mode,
  stopTime,
  event,
  marks,
  onPress,
  ...railProps
}: TripStopRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const time =
    event === 'arrival'
      ? getArrivalTime(stopTime.plannedArrival, stopTime.realtimeArrival)
      : getDepartureTime(stopTime.plannedDeparture, stopTime.realtimeDeparture);
  return (
    <Touchable
      accessibilityHint={t('trip.openStopHint')}
      onPress={() => onPress(stopTime.stopId)}
    >
      <TimelineRow
        {...railProps}
        isInsideButton
        point={{ name: stopTime.name, event, time, stop: { mode, stopTime } }}
      >
        <Row canWrap style={styles.marks}>
          {marks.map(mark => (
            <Badge
              key={mark}
              label={t(`trip.${mark}`)}
              tone={MARK_TONES[mark]}
            />
          ))}
        </Row>
      </TimelineRow>
    </Touchable>
  );
}

export const TripStopRow = memo(TripStopRowContent, isEqual);

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // With the stop's name, the padding makes the row as high as a touch target, so the rail has no gap.
    marks: { paddingTop: spacing.xs, paddingBottom: 18 },
  });
