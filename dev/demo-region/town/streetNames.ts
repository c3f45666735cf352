import { createRandom } from '../geography/random';

const STEMS =
  `Abbey Acacia Albion Almond Anchor Apple Archer Aspen Badger Barley Beacon Bell
  Birch Bishop Blossom Bracken Brook Canal Carpenter Cedar Chandler Chapel Church Clock
  Copper Cornflower Crane Crown Cypress Daisy Dove Draper Eagle Elder Falcon Fern Field
  Finch Fletcher Forge Fountain Garden Glover Goldsmith Grange Guild Harvest Heather Holly
  Hunter Iris Ivy Jasmine Kestrel Kiln Kingfisher Lantern Lark Lavender Lilac Lime Magnolia
  Magpie Malt Manor Marigold Meadow Merchant Mulberry Myrtle Oak Olive Osprey Otter Pear
  Pine Plough Plum Poppy Priory Queen Raven Reed Robin Rose Rowan Saddler Saffron School
  Shepherd Silver Sparrow Spring Spruce Stable Starling Sycamore Thatcher Thistle Tulip
  Violet Walnut Well Wren Yew`.split(/\s+/);

export const MAIN_ROAD_SUFFIXES = ['Road', 'Avenue'];
export const SIDE_STREET_SUFFIXES = [
  'Street',
  'Lane',
  'Way',
  'Row',
  'Close',
  'Grove',
  'Terrace',
  'Place',
  'Drive',
];

/** Returns a function that yields the names in a seeded order, and repeats them once all are used. */
export function createNameSequence(suffixes: string[]): () => string {
  const getRandom = createRandom(suffixes.join());
  const names = STEMS.flatMap(stem =>
    suffixes.map(suffix => ({
      name: `${stem} ${suffix}`,
      sortKey: getRandom(),
    })),
  ).sort((a, b) => a.sortKey - b.sortKey);
  let index = 0;
  return () => names[index++ % names.length].name;
}
