import type { ServiceClass } from './serviceClasses';

/**
 * `[name, color, waypoints]`. Consecutive waypoints share a row, column or
 * diagonal of the grid. A waypoint is a station name or an `east,north` cell.
 */
type LineDefinition = readonly [string, string, string];

export const LINE_DEFINITIONS: Record<ServiceClass, LineDefinition[]> = {
  tram: [
    ['T1', '0369A1', 'Westend > Oakridge'],
    ['T2', 'BE185D', 'Botanical Garden > Liberty Square > Harbor'],
    ['T3', 'A16207', 'South Heath > North Gate > Woodside'],
    ['T4', 'C2410C', 'Southgate > Market Square > Central > North Park'],
    ['T5', '1D4ED8', 'Brookfield > South Cross > Opera > Meadowbank'],
    ['T6', 'B91C1C', 'Stadium > Retail Park'],
  ],
  suburban: [
    ['S1', '047857', 'Ashford > Barton Junction > Lakeside'],
    ['S2', '4D7C0F', 'Elmstead > Pinehurst > Airport'],
    ['S3', '0E7490', 'Northwick > Langley > Redcliff'],
  ],
  regional: [
    [
      'RE5',
      '374151',
      'Westhaven > Barton Junction > Mill Bridge > Central > Lakeside > Swanmere > Hollybrook > Wheatley > Eastfield',
    ],
    [
      'RE7',
      '57534E',
      'Kingsmoor > Elmstead > Pinehurst > University > Central > Airport > Langley > Stonebridge',
    ],
    [
      'RB8',
      '64748B',
      'Central > Exhibition Center > Lakeside > Swanmere > Deerhurst > Thornbury',
    ],
  ],
  cityBus: [
    [
      '12',
      '7E22CE',
      "Zoo > Tannery > Mill Bridge > Millers' Wharf > 1,-3 > 1,-6 > Cargo Terminal > Airport",
    ],
    ['14', 'A21CAF', 'Fox Hollow > Lido'],
    ['15', '4338CA', 'Heath View > Rope Walk > Ferry Point'],
    ['16', '86198F', 'Birchwood > Fairview'],
    ['17', '4F46E5', 'Moorside > Retail Park'],
    ['18', '9333EA', 'Castle > Business Park > Technical College'],
    [
      '31',
      '6D28D9',
      "West Cemetery > King's Bridge > Museum > Hawthorn Green > Lakeside",
    ],
  ],
  ruralBus: [
    ['101', '6B21A8', 'North Park > Highcombe > Deerhurst'],
    ['102', '6B21A8', 'Oakridge > Marlow > Wheatley'],
    ['103', '6B21A8', 'Westend > Whitmore > Elmstead'],
    ['104', '6B21A8', 'Southgate > Mossley > Langley'],
    ['105', '3730A3', 'Whitmore > Ashford'],
  ],
  nightBus: [
    ['N1', '1E3A8A', 'Westend > Oakridge'],
    [
      'N2',
      '9D174D',
      'Botanical Garden > Market Square > Central > South Cross > Customs House > Retail Park > Cargo Terminal > Airport',
    ],
    [
      'N3',
      '5B21B6',
      "West Cemetery > King's Bridge > Museum > Hawthorn Green > Lakeside",
    ],
    ['N4', '9A3412', 'Southgate > Market Square > Central > North Park'],
  ],
};
