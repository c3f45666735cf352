import type { TFunction } from 'i18next';

export interface TransferPlatforms {
  arrivalStopId?: string;
  departureStopId?: string;
}

/** Null for a platform that is not part of the transfer. */
export function describeTransferRole(
  t: TFunction,
  { arrivalStopId, departureStopId }: TransferPlatforms,
  stopId: string,
) {
  if (stopId === arrivalStopId) {
    return t(
      stopId === departureStopId ? 'map.samePlatform' : 'map.arrivalPlatform',
    );
  }
  return stopId === departureStopId ? t('map.departurePlatform') : null;
}

export function describeStepFree(t: TFunction, stepFree: boolean | null) {
  return stepFree === null
    ? null
    : t(stepFree ? 'map.stepFree' : 'map.notStepFree');
}
