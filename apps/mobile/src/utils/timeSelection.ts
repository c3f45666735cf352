export type TimeSelection =
  | { type: 'now' }
  | { type: 'depart' | 'arrive'; timeMs: number }
  /** The last journey of the service day that contains `timeMs`. */
  | { type: 'last'; timeMs: number };
