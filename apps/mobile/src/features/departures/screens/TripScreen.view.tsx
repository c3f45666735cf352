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
  return (
    <Screen
      {...screenProps}
      header={
        <TripHeader {...progressProps} nowMs={nowMs}>
          {mapButton}
        </TripHeader>
      }
    >
      <CachedDataBanner status={status} />
      <AlertBanner {...alertBanner} />
      <TripTimeline
        {...progressProps}
        toIndex={toIndex}
        hasDestination={trip.stopTimes[toIndex]?.stopId === section.toStopId}
        onOpenStop={onOpenStop}
      />
      <TimeZoneNote timeMs={nowMs} />
    </Screen>
  );
}
