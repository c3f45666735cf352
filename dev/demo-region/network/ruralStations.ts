import type { Point } from '../geography/vector';

/** Grid cell by name. A town or village has one station, which carries its name. */
export const TOWN_STATIONS: Record<string, Point> = {
  Ashford: [-12, -8],
  Eastfield: [14, 8],
  Highcombe: [0, 10],
  Kingsmoor: [-14, 8],
  Langley: [9, -9],
  Marlow: [12, 0],
  Northwick: [-10, 10],
  Redcliff: [13, -9],
  Stonebridge: [11, -11],
  Thornbury: [11, 11],
  Westhaven: [-11, -11],
  Whitmore: [-12, 0],
};

export const VILLAGE_STATIONS: Record<string, Point> = {
  'Abbey Farm': [-9, 0],
  'Alder Ford': [-12, -4],
  Amberley: [-10, -8],
  Appleton: [12, 6],
  'Barton Junction': [-8, -8],
  Coldwater: [-10, 8],
  Crowhill: [4, 10],
  Deerhurst: [10, 10],
  Elmstead: [-12, 8],
  Haywood: [2, -9],
  Hollybrook: [10, 8],
  'Little Marlow': [10, 0],
  'Long Acre': [7, 10],
  Mossley: [-2, -9],
  Nettlebed: [9, 0],
  Otterbourne: [11, -9],
  Pinehurst: [-8, 8],
  Ravensden: [-12, 4],
  Sedgewick: [-10, 0],
  Sheepwash: [12, 3],
  Swanmere: [8, 8],
  'Three Oaks': [6, -9],
  'Upper Heath': [0, 9],
  Wheatley: [12, 8],
};
