export function formatMapFileUrl(fileName: string): string {
  return `/maps/${fileName}`;
}
