/** Parallel arrays with one element per record. */
interface NamedPoints {
  names: string[];
  lats: Float64Array;
  lons: Float64Array;
}

/** An index into `localityNames`. */
type LocalityIndexes = Int32Array;

/** The input of place search. Without an OSM extract only the station columns have rows. */
export interface PlaceData {
  /** Element 0 is the empty string and means unknown. */
  localityNames: string[];
  /** Indexed like the timetable's stations. */
  stationLocalities: LocalityIndexes;
  /** The mean number of departures per day at each station. */
  stationDailyDepartures: Float32Array;
  /** One record per name and locality, with or without addresses. */
  streets: NamedPoints & {
    localities: LocalityIndexes;
    /** Street `s` has the addresses from `addressOffsets[s]` up to `addressOffsets[s + 1]`. */
    addressOffsets: Int32Array;
  };
  /** In natural order within a street. A house number is unique there and spelled as in OSM. */
  addresses: { houseNumbers: string[]; lats: Float64Array; lons: Float64Array };
  /** Includes towns and districts, with categories such as `place=suburb`. */
  pointsOfInterest: NamedPoints & {
    localities: LocalityIndexes;
    /** Alternative and translated names, separated by `;`. */
    aliases: string[];
    /** Indexes into `categoryNames`. */
    categories: Int32Array;
    /** 1 when the feature has a `wikidata` or `wikipedia` tag. */
    isNotable: Uint8Array;
  };
  /** OSM tags such as `amenity=hospital`. */
  categoryNames: string[];
}
