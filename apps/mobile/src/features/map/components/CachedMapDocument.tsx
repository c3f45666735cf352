import { useMapFile } from '../hooks/useMapFile';
import { MapDocument } from './MapDocument';

export function CachedMapDocument({
  url,
  label,
}: {
  url: string;
  label: string;
}) {
  return <MapDocument label={label} {...useMapFile(url)} />;
}
