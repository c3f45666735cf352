import type { TFunction } from 'i18next';

export function describeStepFree(t: TFunction, stepFree: boolean | null) {
  return stepFree === null
    ? null
    : t(stepFree ? 'map.stepFree' : 'map.notStepFree');
}
