import type { Coordinates } from '@taktline/core';
import { projectBlock } from './projection';
import { addScaledVector, type Point } from './vector';

const NAME_STEMS = ['Bram', 'Crans', 'Dun', 'Fern', 'Glen', 'Hart', 'Ives'];
const NAME_ENDINGS = [
  'bury',
  'dale',
  'ford',
  'holm',
  'mouth',
  'stead',
  'worth',
];
export const MAX_SCALE = NAME_STEMS.length * NAME_ENDINGS.length;
const COLUMN_COUNT = 4;
const SPACING_BLOCKS = 280;

/** One copy of the city and its towns. A region of scale N has N replicas. */
export interface Replica {
  /** In blocks. */
  origin: Point;
  formatId(id: string): string;
  formatName(name: string): string;
  projectBlock(block: Point): Coordinates;
}

function createReplica(index: number): Replica {
  const origin: Point = [
    (index % COLUMN_COUNT) * SPACING_BLOCKS,
    Math.floor(index / COLUMN_COUNT) * SPACING_BLOCKS,
  ];
  const namePrefix =
    NAME_STEMS[index % NAME_STEMS.length] +
    NAME_ENDINGS[Math.floor(index / NAME_STEMS.length)];
  return {
    origin,
    formatId: id => (index === 0 ? id : `r${index}-${id}`),
    formatName: name => (index === 0 ? name : `${namePrefix} ${name}`),
    projectBlock: block => projectBlock(addScaledVector(origin, block, 1)),
  };
}

export function createReplicas(scale: number): Replica[] {
  return Array.from({ length: scale }, (_, index) => createReplica(index));
}
