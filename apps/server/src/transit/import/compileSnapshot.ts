import { hasCoordinates } from '../geometry/hasCoordinates';
import { getValidity } from '../snapshot/getValidity';
import type { Snapshot } from '../snapshot/Snapshot';
import { estimateWalkMeters } from '../streets/estimateWalkMeters';
import type { Timetable } from '../timetable/Timetable';
import { buildCalendar } from './compile/buildCalendar';
import { buildLineTable } from './compile/buildLineTable';
import { buildStopTables } from './compile/buildStopTables';
import { buildStreetNetwork } from './compile/buildStreetNetwork';
import { buildTripTables } from './compile/buildTripTables';
import { groupTripsIntoPatterns } from './compile/groupTripsIntoPatterns';
import { measureStopService } from './compile/measureStopService';
import { GtfsFeed, type GtfsFiles } from './feed/GtfsFeed';
import { readGtfsTables } from './gtfs/readGtfsTables';
import { readTransferRules } from './gtfs/readTransferRules';
import { ImportReport } from './ImportReport';
import type { ImportSources } from './ImportSources';
import type { ImportSummary } from './ImportSummary';
import { buildPlaceData } from './osm/buildPlaceData';
import { buildStreetGraph } from './osm/buildStreetGraph';
import { readOsmExtract } from './osm/readOsmExtract';
import { buildTransfers } from './transfers/buildTransfers';
import { findTransferWalks } from './transfers/findTransferWalks';

/** Throws `OperatorError` for sources that cannot be used. */
export async function compileSnapshot(
  gtfsFiles: GtfsFiles,
  { osmPbf, options }: Omit<ImportSources, 'gtfsZip'>,
  reportProgress: (message: string) => void,
): Promise<{ snapshot: Snapshot; summary: ImportSummary }> {
  const report = new ImportReport(reportProgress);
  const feed = new GtfsFeed(gtfsFiles, report);
  const tables = await readGtfsTables(feed, options);
  const { stopList } = tables;

  reportProgress('Compiling trips');
  const { patterns, stopTimes } = groupTripsIntoPatterns(tables, report);
  const trips = [
    ...new Set(patterns.flatMap(({ runs }) => runs.map(run => run.trip))),
  ];
  if (trips.length === 0) {
    throw report.createRefusal('trips.txt: no usable trip');
  }
  const tripIdIndexes = new Map(trips.map((trip, index) => [trip.id, index]));
  const { calendar, services } = buildCalendar(
    new Set(trips.map(trip => trip.service)),
  );
  const stopService = measureStopService(stopList.length, patterns, services);
  const { stops, stations } = buildStopTables(
    tables,
    stopService,
    options.zonePolygons,
  );
  // A realtime update can move a trip to a platform without planned service.
  const platforms = Array.from(
    stations.platforms.values,
    index => stopList[index],
  ).filter(stop => stations.modeMasks[stops.stationIndexes[stop.index]]);
  if (!platforms.some(hasCoordinates)) {
    throw report.createRefusal('stops.txt: no stop with trips has coordinates');
  }
  const transferRules = await readTransferRules(feed, {
    ...tables,
    tripIdIndexes,
  });

  const extract = osmPbf && (await readOsmExtract(osmPbf, reportProgress));
  reportProgress('Computing transfers');
  const streets = buildStreetNetwork(
    extract && buildStreetGraph(extract),
    stopList,
    new Set(platforms),
    stopService,
  );
  const timetable: Timetable = {
    timeZone: tables.timeZone,
    stops,
    stations,
    lines: buildLineTable(tables.lines),
    ...buildTripTables(tables, patterns, services, tripIdIndexes),
    stopTimes,
    calendar,
    shapes: tables.shapes,
    transfers: buildTransfers({
      ...transferRules,
      stopCount: stopList.length,
      tripIdCount: trips.length,
      walks: findTransferWalks(streets, stopList, platforms),
      estimateMeters: (from, to) =>
        estimateWalkMeters(stopList[from], stopList[to]),
    }),
  };
  const places = buildPlaceData(
    extract ?? { streetFeatures: [], pointsOfInterest: [] },
    timetable,
    stopService,
  );

  const summary = {
    timeZone: timetable.timeZone,
    ...getValidity(timetable),
    stationCount: timetable.stations.modeMasks.filter(Boolean).length,
    lineCount: tables.lines.size,
    tripCount: timetable.trips.idIndexes.length,
    skippedTripCount: tables.trips.size - trips.length,
    zoneCount: new Set(timetable.stops.zoneIndexes.filter(index => index >= 0))
      .size,
    streetEdgeCount: streets.graph?.edges.meters.length ?? 0,
    addressCount: places.addresses.lats.length,
    pointOfInterestCount: places.pointsOfInterest.lats.length,
    defects: report.listDefects(),
  };
  return { snapshot: { timetable, streets, places }, summary };
}
