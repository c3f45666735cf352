import { createTestZip } from '../../../../../../dev/testing/testFeed';
import { compileSnapshot } from '../compileSnapshot';
import { openGtfsZip } from '../feed/openGtfsZip';

export const SAMPLE_FEED = {
  agency: `agency_id,agency_name,agency_timezone
a,Agency,Europe/Berlin
`,
  stops: `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,zone_id
A,"Aue, Hauptstraße",50.0,10.0,0,S,1
B,Brücke,50.0,10.01,0,,1
C,Café,50.0,10.04,0,,2
S,"Aue, Hauptstraße",50.0,10.0,1,,
`,
  routes: `route_id,route_short_name,route_type,route_color
r,T4,0,aa00ff
`,
  calendar: `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
s,1,0,1,0,0,0,0,20270104,20270113
`,
  calendar_dates: `service_id,date,exception_type
s,20270106,2
s,20270109,1
`,
  trips: `route_id,service_id,trip_id,trip_headsign,shape_id
r,s,t1,Café,p
r,s,t2,Café,p
`,
  stop_times: `trip_id,arrival_time,departure_time,stop_id,stop_sequence
t1,08:00:00,08:00:00,A,0
t1,08:10:00,08:11:00,B,9
t1,08:20:00,08:20:00,C,10
t2,23:50:00,23:50:00,A,0
t2,24:10:00,24:10:00,C,10
`,
  shapes: `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
p,50.0,10.04,30
p,50.0,10.0,1
p,50.0,10.005,2
p,50.0,10.01,3
p,50.01,10.02,20
`,
  transfers: `from_stop_id,to_stop_id,transfer_type,min_transfer_time
S,B,2,600
`,
};

export function editAllTables(editText) {
  return Object.fromEntries(
    Object.entries(SAMPLE_FEED).map(([name, text]) => [name, editText(text)]),
  );
}

export function editTable(name, pattern, replacement) {
  return {
    ...SAMPLE_FEED,
    [name]: SAMPLE_FEED[name].replace(pattern, replacement),
  };
}

export function prefixTableNames(prefix, tables = SAMPLE_FEED) {
  return Object.fromEntries(
    Object.entries(tables).map(([name, text]) => [prefix + name, text]),
  );
}

export async function compileZip(
  tables,
  editZip = zipBytes => zipBytes,
  reportProgress = () => undefined,
) {
  const files = await openGtfsZip(editZip(await createTestZip(tables)));
  return compileSnapshot(
    files,
    { osmPbf: null, options: { modeOverrides: [], zonePolygons: null } },
    reportProgress,
  );
}
