export type MismatchCause =
  | 'ambiguous_trip'
  | 'implausible_time'
  | 'incomplete_trip'
  | 'not_running'
  | 'unknown_entity'
  | 'unknown_route'
  | 'unknown_stop'
  | 'unknown_trip'
  | 'unsupported_relationship';

/** How the records of one message matched the timetable. Plain data, for `postMessage`. */
export type MatchCounts = Partial<
  Record<
    'trip' | 'stop_time' | 'vehicle' | 'informed_entity',
    Partial<Record<'matched' | MismatchCause, number>>
  >
>;

export function countMatch(
  counts: MatchCounts,
  record: keyof MatchCounts,
  outcome: 'matched' | MismatchCause,
): void {
  const outcomeCounts = (counts[record] ??= {});
  outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
}
