import { groupBy } from '../../grouping';
import { NO_INDEX } from '../../timetable/noIndex';
import { DAY_SECONDS } from '../../timetable/serviceDays';
import {
  DEFAULT_TRANSFER,
  FORBIDDEN_TRANSFER,
  TIMED_TRANSFER,
} from '../../timetable/Transfers';
import type { GtfsFeed } from '../feed/GtfsFeed';
import type { GtfsRow } from '../feed/GtfsRow';
import type {
  InSeatTransfer,
  TransferRule,
  TransferRuleSide,
} from '../transfers/transferSources';
import type { GtfsLine } from './readLines';
import { LOCATION_PLATFORM, type GtfsStops } from './readStops';
import type { GtfsTrips } from './readTrips';

const TRANSFER_TYPE = {
  recommended: 0,
  timed: 1,
  minimumTime: 2,
  forbidden: 3,
  inSeat: 4,
  reboard: 5,
};

type Side = 'from' | 'to';

interface TransferReferences {
  stops: GtfsStops;
  lines: Map<string, GtfsLine>;
  trips: GtfsTrips;
  tripIdIndexes: Map<string, number>;
}

function readRuleSeconds(row: GtfsRow, transferType: number): number {
  if (transferType === TRANSFER_TYPE.forbidden) {
    return FORBIDDEN_TRANSFER;
  }
  return transferType === TRANSFER_TYPE.timed
    ? row.getInteger('min_transfer_time', 0, DAY_SECONDS) || TIMED_TRANSFER
    : row.getInteger('min_transfer_time', DEFAULT_TRANSFER, DAY_SECONDS);
}

export async function readTransferRules(
  feed: GtfsFeed,
  { stops, lines, trips, tripIdIndexes }: TransferReferences,
) {
  const rules: TransferRule[] = [];
  const inSeatTransfers: InSeatTransfer[] = [];
  const platformsByParentId = groupBy(
    [...stops.values()].filter(stop => stop.locationType === LOCATION_PLATFORM),
    stop => stop.parentId,
  );

  /** Returns undefined for a trip that was skipped. */
  function readTripIdIndex(row: GtfsRow, side: Side): number | undefined {
    row.getReference(`${side}_trip_id`, trips, 'trips.txt');
    return tripIdIndexes.get(row.getText(`${side}_trip_id`));
  }

  function readRuleSides(row: GtfsRow, side: Side): TransferRuleSide[] {
    const stop = row.getReference(`${side}_stop_id`, stops, 'stops.txt');
    const lineIndex = row.getText(`${side}_route_id`)
      ? row.getReference(`${side}_route_id`, lines, 'routes.txt').index
      : NO_INDEX;
    const tripIdIndex = row.getText(`${side}_trip_id`)
      ? readTripIdIndex(row, side)
      : NO_INDEX;
    if (tripIdIndex === undefined) {
      return [];
    }
    return (platformsByParentId.get(stop.id) ?? [stop]).map(platform => ({
      stopIndex: platform.index,
      isStation: platform !== stop,
      lineIndex,
      tripIdIndex,
    }));
  }

  await feed.readTable('transfers.txt', ['transfer_type'], row => {
    const transferType = row.getInteger(
      'transfer_type',
      TRANSFER_TYPE.recommended,
      TRANSFER_TYPE.reboard,
    );
    if (transferType === TRANSFER_TYPE.inSeat) {
      const fromTripIdIndex = readTripIdIndex(row, 'from');
      const toTripIdIndex = readTripIdIndex(row, 'to');
      if (fromTripIdIndex !== undefined && toTripIdIndex !== undefined) {
        inSeatTransfers.push({ fromTripIdIndex, toTripIdIndex });
      }
    } else if (transferType !== TRANSFER_TYPE.reboard) {
      const seconds = readRuleSeconds(row, transferType);
      const fromSides = readRuleSides(row, 'from');
      for (const to of readRuleSides(row, 'to')) {
        fromSides.forEach(from => rules.push({ from, to, seconds }));
      }
    }
  });
  return { rules, inSeatTransfers };
}
