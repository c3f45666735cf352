import { TRANSIT_MODES, type TransitMode } from '@taktline/core';

export function createModeMask(modes: readonly TransitMode[]): number {
  return modes.reduce(
    (mask, mode) => mask | (1 << TRANSIT_MODES.indexOf(mode)),
    0,
  );
}

export function listModes(modeMask: number): TransitMode[] {
  return TRANSIT_MODES.filter((_, modeIndex) => modeMask & (1 << modeIndex));
}
