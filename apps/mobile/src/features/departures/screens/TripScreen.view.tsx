import type { Trip } from '@taktline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AlertBanner,
  type AlertBannerProps,
} from '../../../components/common/AlertBanner';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { PendingState } from '../../../components/common/PendingState';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Screen } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { DataStatus } from '../../../utils/dataStatus';
import { TripHeader } from '../components/TripHeader';
import { TripTimeline } from '../components/TripTimeline';
import {
  findNextStopIndex,
  findSectionIndexes,
  type TripSection,
} from '../utils/tripProgress';

interface TripViewProps {
  trip: Trip | undefined;
  section: TripSection;
  status: DataStatus;
  nowMs: number;
  alertBanner: AlertBannerProps;
  /** A `Chip` in the header. */
  mapButton?: ReactNode;
  onOpenStop(stopId: string): void;
  onRetry(): void;
  onBack(): void;
}

export function TripView({
  trip,
  section,
  status,
  nowMs,
  alertBanner,
  mapButton,
  onOpenStop,
  onRetry,
  onBack,
}: TripViewProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const screenProps = { title: t('trip.title'), onBack };
  if (!trip) {
    return (
      <Screen {...screenProps}>
        <PendingState errorCode={status.errorCode} onRetry={onRetry} />
      </Screen>
    );
  }

  const { fromIndex, toIndex } = findSectionIndexes(trip.stopTimes, section);
  const nextStopIndex =
    status.isCurrent && !trip.cancelled
      ? findNextStopIndex(trip.stopTimes, nowMs)
      : null;
  const progressProps = { trip, fromIndex, nextStopIndex };
  // With large text, a fixed header with a long direction would cover the stops.
  const header = (
    <TripHeader {...progressProps} nowMs={nowMs}>
      {mapButton}
    </TripHeader>
  );
  return (
    <Screen {...screenProps} header={!isLargeText && header}>
      {isLargeText && header}
      <CachedDataBanner status={status} />
      <AlertBanner {...alertBanner} />
      <TimeZoneNote timeMs={nowMs} />
      <TripTimeline
        {...progressProps}
        toIndex={toIndex}
        hasDestination={trip.stopTimes[toIndex]?.stopId === section.toStopId}
        onOpenStop={onOpenStop}
      />
    </Screen>
  );
}
