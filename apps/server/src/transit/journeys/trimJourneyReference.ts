import { ApiError } from '../../http/ApiError';
import type { JourneyReference } from './journeyIds';

export const TRIM_VALUES = ['from', 'to', 'from,to'] as const;

/** Replaces the named endpoints with the first boarding stop and the last alighting stop. */
export function trimJourneyReference(
  reference: JourneyReference,
  trim: (typeof TRIM_VALUES)[number] | undefined,
): JourneyReference {
  const { from, to, legsOrWalkStart: legs } = reference;
  if (trim === undefined) {
    return reference;
  }
  if (typeof legs === 'number') {
    throw new ApiError(
      404,
      'journey_not_found',
      'Parameter "trim": the journey has no transit leg',
    );
  }
  return {
    ...reference,
    from: trim === 'to' ? from : legs[0].boarding[0],
    to: trim === 'from' ? to : legs[legs.length - 1].alighting[0],
  };
}
