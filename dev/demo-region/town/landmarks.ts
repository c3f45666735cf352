import { addScaledVector, type Point } from '../geography/vector';
import { CITY_NAME, getStation, STATIONS } from '../network/stations';
import { CITY_AREAS } from './areas';

/** A named OSM node with the tag `key=value`. */
export interface Landmark {
  name: string;
  key: string;
  value: string;
  block: Point;
}

/** `[name, tag, nearest station]`. */
const POINTS_OF_INTEREST = [
  ['University Hospital', 'amenity=hospital', 'Hospital Gate'],
  ['University of Alderton', 'amenity=university', 'University'],
  ['Alderton Zoo', 'tourism=zoo', 'Zoo'],
  ['Alderton Castle', 'historic=castle', 'Castle'],
  ['Alderton Airport Terminal', 'aeroway=terminal', 'Airport'],
  ['Alder Arena', 'leisure=stadium', 'Stadium'],
  ["St. Mary's Cathedral", 'amenity=place_of_worship', 'Cathedral'],
  ['Museum of Natural History', 'tourism=museum', 'Museum'],
  ['Maritime Museum', 'tourism=museum', 'Customs House'],
  ['Gallery of Modern Art', 'tourism=gallery', 'Arts Center'],
  ['State Opera House', 'amenity=theatre', 'Opera'],
  ['Playhouse', 'amenity=theatre', 'Theater'],
  ['Guildhall', 'amenity=townhall', 'City Hall'],
  ['Covered Market', 'amenity=marketplace', 'Market Square'],
  ['City Library', 'amenity=library', 'Library'],
  ['Grand Hotel', 'tourism=hotel', 'Post Office'],
  ['Café Müller', 'amenity=cafe', 'Old Town'],
  ['The Old Mill', 'amenity=restaurant', 'Mill Bridge'],
  ['Lumière Cinema', 'amenity=cinema', 'Liberty Square'],
  ['Union Arcade', 'shop=mall', 'Union Square'],
  ['Youth Hostel', 'tourism=hostel', 'Fish Market'],
  ['Exhibition Halls', 'amenity=conference_centre', 'Exhibition Center'],
  ['Institute of Technology', 'amenity=college', 'Technical College'],
  ['South Clinic', 'amenity=clinic', 'Health Center'],
  ['Aquatic Center', 'leisure=sports_centre', 'Public Baths'],
];

const DISTRICTS = [
  ['Old Town', 'Corn Exchange'],
  ['University Quarter', 'Campus North'],
  ['Northside', 'Laurel Street'],
  ['Garden City', 'Cherry Walk'],
  ['Lakeside', 'Highfield'],
  ['Eastside', 'Glassworks'],
  ['Docklands', 'Timber Dock'],
  ['Southgate', 'Primrose Hill'],
  ['Newtown', 'Alder Road'],
  ['Westend', 'Tram Depot'],
  ['Birchwood', 'Orchard Road'],
];

function createLandmark([name, tag, stationName]: string[]): Landmark {
  const [key, value] = tag.split('=');
  const offset: Point = key === 'place' ? [0, -2] : [0.4, 1.3];
  return {
    name,
    key,
    value,
    block: addScaledVector(getStation(stationName).block, offset, 1),
  };
}

const RURAL_STATIONS = STATIONS.filter(
  ({ settlement }) => settlement !== 'city',
);

export const LANDMARKS: Landmark[] = [
  ...[
    [CITY_NAME, 'place=city', 'Central'],
    ...DISTRICTS.map(([name, stationName]) => [
      name,
      'place=suburb',
      stationName,
    ]),
    ...RURAL_STATIONS.map(({ name, settlement }) => [
      name,
      `place=${settlement}`,
      name,
    ]),
    ...RURAL_STATIONS.map(({ name, settlement }) =>
      settlement === 'town'
        ? [`${name} Town Hall`, 'amenity=townhall', name]
        : [`${name} Inn`, 'amenity=pub', name],
    ),
    ...POINTS_OF_INTEREST,
  ].map(createLandmark),
  ...CITY_AREAS.flatMap(({ kind, name, center }) =>
    kind === 'park' && name
      ? [{ name, key: 'leisure', value: kind, block: center }]
      : [],
  ),
];
