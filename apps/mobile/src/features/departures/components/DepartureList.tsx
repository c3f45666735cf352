import type { Departure, DeparturesResponse } from '@taktline/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasPainted } from '../../../hooks/useHasPainted';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useStyles, type Theme } from '../../../theme';
import { getCountdown } from '../../../utils/countdown';
import { DepartureRow } from './DepartureRow';

/** On a narrow screen, a longer line name leaves the destination too little width. */
const MAX_INLINE_LINE_LENGTH = 4;
/** Enough to fill a phone's screen. */
const FIRST_FRAME_ROW_COUNT = 10;

interface DepartureListProps {
  response: DeparturesResponse;
  nowMs: number;
  hasCountdowns: boolean;
  /** Must keep its identity, or every row renders again. */
  onOpenTrip(departure: Departure): void;
}

export function DepartureList({
  response: { departures, nextDeparture },
  nowMs,
  hasCountdowns,
  onOpenTrip,
}: DepartureListProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const styles = useStyles(createStyles);
  const rowCount = useHasPainted() ? departures.length : FIRST_FRAME_ROW_COUNT;
  const isNarrow = useIsNarrow();
  const isStacked =
    useIsLargeText() ||
    (isNarrow &&
      departures.some(({ line }) => line.length > MAX_INLINE_LINE_LENGTH));
  const renderRow = (departure: Departure) => (
    <DepartureRow
      key={`${departure.tripId} ${departure.stopId} ${departure.planned}`}
      departure={departure}
      countdown={getCountdown(
        departure.planned,
        departure.realtime,
        hasCountdowns ? nowMs : null,
      )}
      isStacked={isStacked}
      onPress={onOpenTrip}
    />
  );
  if (departures.length > 0) {
    return departures.slice(0, rowCount).map(renderRow);
  }
  return (
    <>
      <EmptyState
        icon={Moon}
        tone="neutral"
        title={t('departures.emptyTitle')}
        message={t('departures.emptyHint')}
      />
      {nextDeparture && (
        <>
          <Text
            size="label"
            weight="semibold"
            color="textSecondary"
            style={styles.nextTitle}
          >
            {t('departures.nextDeparture')} ·{' '}
            {formatDay(nextDeparture.realtime ?? nextDeparture.planned, nowMs)}
          </Text>
          {renderRow(nextDeparture)}
        </>
      )}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ nextTitle: { marginBottom: spacing.sm } });
