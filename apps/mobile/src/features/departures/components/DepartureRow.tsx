import type { Departure } from '@taktline/core';
import isEqual from 'fast-deep-equal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownLabel } from '../../../components/common/CountdownLabel';
import { Icon, LineBadge, Row, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import type { Countdown } from '../../../utils/countdown';
import { describeDeparture } from '../utils/describeDeparture';
import { DepartureCaption } from './DepartureCaption';

interface DepartureRowProps {
  departure: Departure;
  countdown: Countdown;
  /** Puts the destination below the line and the countdown. */
  isStacked: boolean;
  onPress(departure: Departure): void;
}

function DepartureRowContent({
  departure,
  countdown,
  isStacked,
  onPress,
}: DepartureRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);

  const details = (
    <View style={!isStacked && styles.details}>
      <Row gap="xs">
        <Text
          weight="semibold"
          color={departure.cancelled ? 'textSecondary' : 'text'}
          isStruck={departure.cancelled}
        >
          {departure.destination}
        </Text>
        {departure.alertIds.length > 0 && (
          <Icon icon={TriangleAlert} size={14} color="warning" isActive />
        )}
      </Row>
      <DepartureCaption departure={departure} time={countdown.time} />
    </View>
  );
  return (
    <Touchable
      aria-label={describeDeparture(t, formatter, departure, countdown)}
      onPress={() => onPress(departure)}
      style={styles.row}
    >
      <Row isSpread>
        <View style={isStacked ? styles.stackedLine : styles.line}>
          <LineBadge line={departure} />
        </View>
        {!isStacked && details}
        {departure.cancelled ? (
          <Text size="label" weight="semibold" color="danger">
            {t('transit.cancelled')}
          </Text>
        ) : (
          <CountdownLabel countdown={countdown} />
        )}
      </Row>
      {isStacked && details}
    </Touchable>
  );
}

/** Compared by value: when the first departure leaves, the others change index and lose their identity in the query cache. */
export const DepartureRow = memo(DepartureRowContent, isEqual);

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    line: { alignItems: 'flex-start', minWidth: 62, maxWidth: '40%' },
    stackedLine: { flexShrink: 1 },
    details: { flex: 1 },
  });
