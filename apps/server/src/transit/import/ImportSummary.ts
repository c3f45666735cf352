import { formatDefect, type Defect } from './ImportReport';

export interface ImportSummary {
  timeZone: string;
  validFrom: string;
  validTo: string;
  /** Stations that a trip serves. */
  stationCount: number;
  lineCount: number;
  /** Counts each departure of a trip in frequencies.txt. */
  tripCount: number;
  skippedTripCount: number;
  zoneCount: number;
  streetEdgeCount: number;
  addressCount: number;
  pointOfInterestCount: number;
  defects: Defect[];
}

export function formatImportSummary(summary: ImportSummary): string {
  return [
    `Service dates: ${summary.validFrom} to ${summary.validTo}`,
    `Stations: ${summary.stationCount}, lines: ${summary.lineCount}, trips: ${summary.tripCount}, fare zones: ${summary.zoneCount}`,
    `Street edges: ${summary.streetEdgeCount}, addresses: ${summary.addressCount}, points of interest: ${summary.pointOfInterestCount}`,
    `Skipped trips: ${summary.skippedTripCount}, defective rows: ${summary.defects.reduce((sum, defect) => sum + defect.rowCount, 0)}`,
    ...summary.defects.map(defect => `  ${formatDefect(defect)}`),
  ].join('\n');
}
