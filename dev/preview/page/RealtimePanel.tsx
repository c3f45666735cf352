import type { DeparturesResponse } from '@taktline/core';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { fetchJson } from '../fetchJson';
import { API_PATH, FAKES_PATH } from '../proxyPaths';
import { resumeApp } from './appFrame';
import { Panel } from './Panel';
import { RadioGroup } from './RadioGroup';
import { useClocks } from './useClocks';
import { useNearestStop } from './useNearestStop';

const REALTIME_PATH = `${FAKES_PATH}/realtime`;
const FEED_MODES = {
  Live: 'normal',
  Frozen: 'frozen',
  Down: 'failing',
  Corrupt: 'corrupt',
};
const TRIP_COMMANDS = [
  { label: 'Delay 3 min', command: 'delay', delayMinutes: 3 },
  { label: 'Delay 15 min', command: 'delay', delayMinutes: 15 },
  { label: 'Cancel trip', command: 'cancel' },
  { label: 'Skip stop', command: 'skip-stop' },
  { label: 'Change platform', command: 'change-platform' },
];

export function RealtimePanel() {
  const queryClient = useQueryClient();
  const { formatTime } = useClocks();
  const stop = useNearestStop();
  const { data: feed } = useQuery({
    queryKey: ['realtime'],
    queryFn: () => fetchJson<{ mode: string }>(REALTIME_PATH),
  });
  const { data: departures = [] } = useQuery({
    queryKey: ['departures', stop?.id],
    queryFn: stop
      ? () =>
          fetchJson<DeparturesResponse>(
            `${API_PATH}/departures?stop=${encodeURIComponent(stop.id)}`,
          )
      : skipToken,
    select: response => response.departures,
    refetchInterval: 30_000,
  });
  const [tripId, setTripId] = useState<string>();
  const departure =
    departures.find(other => other.tripId === tripId) ?? departures.at(0);
  const { mutate: sendCommand, error } = useMutation({
    mutationFn: ({
      command,
      ...body
    }: { command: string } & Record<string, unknown>) =>
      fetchJson(`${REALTIME_PATH}/${command}`, body),
    // A delay reorders the departures; the changed one stays selected.
    onMutate: () => setTripId(departure?.tripId),
    onSuccess() {
      resumeApp();
      return queryClient.invalidateQueries();
    },
  });
  if (!feed) {
    return null;
  }

  return (
    <Panel title="Real-time feed" error={error}>
      <select
        aria-label="Departure to change"
        onChange={event => setTripId(event.target.value)}
        value={departure?.tripId}
      >
        {departures.map(option => (
          <option key={option.tripId + option.planned} value={option.tripId}>
            {formatTime(Date.parse(option.planned))} · {option.line} to{' '}
            {option.destination}
          </option>
        ))}
      </select>
      <p>Leaving {stop?.name}, the stop nearest to the phone.</p>
      <div className="buttons">
        {TRIP_COMMANDS.map(({ label, ...command }) => (
          <button
            disabled={!departure}
            key={label}
            onClick={() => sendCommand({ ...departure, ...command })}
          >
            {label}
          </button>
        ))}
        <button
          disabled={!departure}
          onClick={() =>
            sendCommand({
              command: 'alerts',
              header: `${departure?.line}: delays near ${stop?.name}`,
              description: 'A broken-down vehicle is blocking the route.',
              lineIds: [departure?.lineId],
            })
          }
        >
          Post alert
        </button>
        <button onClick={() => sendCommand({ command: 'reset' })}>
          Reset feed
        </button>
      </div>
      <RadioGroup
        label="State"
        options={FEED_MODES}
        value={feed.mode}
        onChange={mode => sendCommand({ command: 'mode', mode })}
      />
    </Panel>
  );
}
