// The package's `exports` map omits its type declarations.
declare module 'timezone-support/index-1900-2050' {
  interface TimeZoneInfo {
    name: string;
  }
  export function findTimeZone(name: string): TimeZoneInfo;
  /** `offset` is in minutes, positive west of Greenwich. */
  export function getUTCOffset(
    timeMs: number,
    timeZone: TimeZoneInfo,
  ): { offset: number };
}
