import type { Journey } from '@taktline/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SectionHeader } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import { getJourneyTimes, hasDeparted } from '../../../utils/journeyTimes';
import type { JourneyFare } from '../utils/journeyFare';
import { JourneyCard } from './JourneyCard';

/** Null when the direction has no further page. */
type PageControl = { isLoading: boolean; onPress(): void } | null;

export interface JourneyListProps {
  journeys: Journey[];
  /** A journey on another day than this one gets a day heading. */
  searchTimeMs: number;
  nowMs: number;
  lastJourneyId: string | undefined;
  isStepFree: boolean;
  previousPage: PageControl;
  nextPage: PageControl;
  getFare?(journey: Journey): JourneyFare | null;
  onOpenJourney(journey: Journey): void;
}

export function JourneyList({
  journeys,
  searchTimeMs,
  nowMs,
  lastJourneyId,
  isStepFree,
  previousPage,
  nextPage,
  getFare,
  onOpenJourney,
}: JourneyListProps) {
  const { t } = useTranslation();
  const { formatDay, isSameDay } = useFormatter();
  const styles = useStyles(createStyles);
  const getDepartureMs = (journey: Journey | undefined) =>
    journey ? getJourneyTimes(journey).departure.timeMs : searchTimeMs;
  return (
    <View style={styles.list}>
      {previousPage && (
        <Button
          {...previousPage}
          label={t('results.previousPage')}
          variant="tinted"
          isCompact
        />
      )}
      {journeys.map((journey, index) => (
        <Fragment key={journey.id}>
          {!isSameDay(
            getDepartureMs(journey),
            getDepartureMs(journeys[index - 1]),
          ) && (
            <SectionHeader title={formatDay(getDepartureMs(journey), nowMs)} />
          )}
          <JourneyCard
            journey={journey}
            fare={getFare?.(journey)}
            hasDeparted={hasDeparted(journey, nowMs)}
            isLastJourney={journey.id === lastJourneyId}
            isStepFree={isStepFree}
            onPress={onOpenJourney}
          />
        </Fragment>
      ))}
      {nextPage && (
        <Button
          {...nextPage}
          label={t('results.nextPage')}
          variant="tinted"
          isCompact
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ list: { gap: spacing.sm } });
