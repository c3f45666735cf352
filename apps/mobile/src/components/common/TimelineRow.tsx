import type { StopTime, TransitMode } from '@taktline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PlatformBadge } from './PlatformBadge';
import { REALTIME_TEXT_COLORS } from './RealtimeBadge';
import { Row, Text } from '../ui';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles, type Theme } from '../../theme';
import {
  describePlatform,
  describeRealtimeStatus,
  joinLabels,
} from '../../utils/transitLabels';
import type { EventTime } from '../../utils/eventTime';
import { TimelineRail, type TimelineRailProps } from './TimelineRail';

const TIME_COLUMN_WIDTH = 48;

export interface TimelinePoint {
  name: string;
  event: 'departure' | 'arrival';
  time: EventTime;
  /** Null at an endpoint that is reached on foot. */
  stop: { mode: TransitMode; stopTime: StopTime } | null;
}

interface TimelineRowProps extends TimelineRailProps {
  point: TimelinePoint;
  /** Leaves the focus to the enclosing button, which TalkBack would otherwise read without a label. */
  isInsideButton?: boolean;
  /** The segment to the next row; its height sets the row spacing. */
  children?: ReactNode;
}

export function TimelineRow({
  point,
  isInsideButton,
  children,
  ...railProps
}: TimelineRowProps) {
  const { name, event, time, stop } = point;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCancelled = stop?.stopTime.cancelled;
  const timeColor = stop ? REALTIME_TEXT_COLORS[time.status] : 'text';

  const times = (
    <>
      <Text
        weight="bold"
        color={isCancelled ? 'danger' : timeColor}
        isTabular
        isStruck={isCancelled}
      >
        {formatter.formatTime(time.timeMs)}
      </Text>
      {time.delayMinutes !== 0 && (
        <Text size="caption" color="textSecondary" isTabular isStruck>
          {formatter.formatTime(time.plannedTimeMs)}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View
          aria-hidden
          style={[styles.times, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}
        >
          {times}
        </View>
      )}
      <TimelineRail {...railProps} />
      <View style={styles.content}>
        <View
          accessible={!isInsideButton}
          role="group"
          aria-label={joinLabels([
            t(`journey.${event}`, { time: formatter.formatTime(time.timeMs) }),
            name,
            stop && describePlatform(t, stop.mode, stop.stopTime),
            stop &&
              (isCancelled
                ? t('transit.cancelled')
                : describeRealtimeStatus(t, formatter, time)),
          ])}
        >
          {isLargeText && <Row canWrap>{times}</Row>}
          <Row isSpread canWrap>
            <Text weight="bold" isStruck={isCancelled}>
              {name}
            </Text>
            {stop && <PlatformBadge {...stop} />}
          </Row>
        </View>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    times: { alignItems: 'flex-end' },
    content: { flex: 1 },
  });
