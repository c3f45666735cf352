/** The freshness and error state of a query's data. */
export interface DataStatus {
  /** Why the latest request failed or cannot start; null otherwise. */
  errorCode: string | null;
  /** When the data arrived, on the clock of `Date.now`. */
  updatedAtMs: number;
  /** False for cached data, on which countdowns stop. */
  isCurrent: boolean;
  /** The data is outdated and its refresh is taking long. */
  isRefreshSlow: boolean;
}
