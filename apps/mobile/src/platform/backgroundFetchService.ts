export interface BackgroundFetchService {
  /**
   * Starts or stops the periodic wake-up, in which the entry point calls
   * `runBackgroundFetch`. The operating system chooses the interval.
   */
  setEnabled(isEnabled: boolean): Promise<void>;
}
