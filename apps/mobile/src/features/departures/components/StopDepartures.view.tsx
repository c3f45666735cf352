import type { Departure, DeparturesResponse, Line } from '@taktline/core';
import type { ReactNode } from 'react';
import {
  AlertBanner,
  type AlertBannerProps,
} from '../../../components/common/AlertBanner';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { PendingState } from '../../../components/common/PendingState';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Card } from '../../../components/ui';
import type { DataStatus } from '../../../utils/dataStatus';
import { DepartureCardHeader } from './DepartureCardHeader';
import { DepartureList } from './DepartureList';

export interface StopDeparturesViewProps {
  stopName: string;
  response: DeparturesResponse | undefined;
  status: DataStatus;
  nowMs: number;
  lines: Line[];
  lineId: string | null;
  alertBanner: AlertBannerProps;
  /** `IconButton`s beside the stop's name. */
  actions: ReactNode;
  onSelectLine(lineId: string | null): void;
  onOpenTrip(departure: Departure): void;
  onRetry(): void;
}

export function StopDeparturesView({
  response,
  status,
  nowMs,
  alertBanner,
  onOpenTrip,
  onRetry,
  ...headerProps
}: StopDeparturesViewProps) {
  const { errorCode, isCurrent, isRefreshSlow, updatedAtMs } = status;
  const hasAgeLabel = response && !errorCode && !isRefreshSlow;
  return (
    <>
      {response && <CachedDataBanner status={status} />}
      <AlertBanner {...alertBanner} />
      <TimeZoneNote timeMs={nowMs} />
      <Card isList>
        <DepartureCardHeader
          {...headerProps}
          updatedAtMs={hasAgeLabel ? updatedAtMs : null}
        />
        {response && (
          <DepartureList
            response={response}
            nowMs={nowMs}
            hasCountdowns={isCurrent}
            onOpenTrip={onOpenTrip}
          />
        )}
      </Card>
      {!response && <PendingState errorCode={errorCode} onRetry={onRetry} />}
    </>
  );
}
