import type { Coordinates, Place } from '@taktline/core';
import { useMutation } from '@tanstack/react-query';
import { fetchJson } from '../fetchJson';
import { API_PATH } from '../proxyPaths';
import { resumeApp } from './appFrame';
import { Panel } from './Panel';
import { usePreview } from './PreviewContext';
import { RadioGroup } from './RadioGroup';
import { TextForm } from './TextForm';
import { useNearestStop } from './useNearestStop';

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)$/;

async function resolvePosition(text: string): Promise<Coordinates> {
  const match = COORDINATES_PATTERN.exec(text);
  if (match) {
    return { lat: Number(match[1]), lon: Number(match[2]) };
  }
  const { places } = await fetchJson<{ places: Place[] }>(
    `${API_PATH}/places?q=${encodeURIComponent(text)}`,
  );
  if (places.length === 0) {
    throw new Error(`No place matches "${text}".`);
  }
  return { lat: places[0].lat, lon: places[0].lon };
}

export function LocationPanel() {
  const { phone, region, setPhone } = usePreview();
  const nearestStop = useNearestStop();
  const applyChange = (change: Partial<typeof phone>) => {
    setPhone(change);
    resumeApp();
  };
  const { mutate: movePhone, error } = useMutation({
    mutationFn: resolvePosition,
    onSuccess: position => applyChange({ position }),
  });
  return (
    <Panel title="Location" error={error}>
      <RadioGroup
        label="Permission"
        options={{ Allowed: 'granted', Ask: 'undetermined', Denied: 'denied' }}
        value={phone.locationPermission}
        onChange={locationPermission => applyChange({ locationPermission })}
      />
      <TextForm
        label="Position"
        placeholder="A place, or lat, lon"
        submitLabel="Move"
        onSubmit={movePhone}
      />
      <div className="buttons">
        <button onClick={() => applyChange({ position: region.center })}>
          Region center
        </button>
        <button onClick={() => applyChange({ position: null })}>
          No GPS fix
        </button>
      </div>
      <p>
        {phone.position
          ? `${phone.position.lat.toFixed(5)}, ${phone.position.lon.toFixed(5)}`
          : 'The phone has no position'}
        {phone.position && nearestStop && ` · near ${nearestStop.name}`}
      </p>
    </Panel>
  );
}
