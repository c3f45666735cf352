import type { TransitMode } from '@taktline/core';

const MODES_BY_PRIORITY: TransitMode[] = [
  'regional',
  'suburban',
  'metro',
  'ferry',
  'tram',
  'cable',
];

/** The mode whose icon stands for a stop that several modes serve. */
export function getPrimaryMode(modes: TransitMode[]): TransitMode {
  return MODES_BY_PRIORITY.find(mode => modes.includes(mode)) ?? 'bus';
}
