import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fetchJson } from '../fetchJson';
import { FAKES_PATH } from '../proxyPaths';
import { getPhoneControls, resumeApp } from './appFrame';
import { Panel } from './Panel';
import { usePreview } from './PreviewContext';
import { RadioGroup } from './RadioGroup';
import { useClocks } from './useClocks';

const STEP_MINUTES = { '+1 min': 1, '+15 min': 15, '+1 h': 60, '+1 day': 1440 };

export function ClockPanel() {
  const { phone, setPhone } = usePreview();
  const { serverTimeMs, formatTime } = useClocks();
  const queryClient = useQueryClient();
  const { mutate: advanceClock, error } = useMutation({
    async mutationFn(advanceMinutes: number) {
      await fetchJson(`${FAKES_PATH}/clock`, { advanceMinutes });
      await getPhoneControls()?.synchronizeClock();
      resumeApp();
      await queryClient.invalidateQueries();
    },
  });
  return (
    <Panel title="Server clock" error={error}>
      <time>
        {formatTime(serverTimeMs, { dateStyle: 'medium', timeStyle: 'medium' })}
      </time>
      <div className="buttons">
        {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
          <button key={label} onClick={() => advanceClock(minutes)}>
            {label}
          </button>
        ))}
      </div>
      <RadioGroup
        label="Device clock"
        options={{ '−1 day': -1440, Exact: 0, '+2 h': 120 }}
        value={phone.clockOffsetMinutes}
        onChange={clockOffsetMinutes => {
          setPhone({ clockOffsetMinutes });
          resumeApp();
        }}
      />
    </Panel>
  );
}
