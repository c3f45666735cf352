import { getPhoneControls, restartApp, resumeApp } from './appFrame';
import { Panel } from './Panel';
import { usePreview } from './PreviewContext';
import { TextForm } from './TextForm';

const REQUEST_LABELS = {
  openUrl: 'The app opened the browser',
  openSettings: 'The app opened the system settings',
  shareText: 'The app opened the share sheet',
};

function reinstallApp() {
  localStorage.clear();
  location.reload();
}

export function AppPanel() {
  const { phone } = usePreview();
  const request = phone.systemRequests.at(-1);
  return (
    <Panel title="App">
      <div className="buttons">
        <button onClick={resumeApp}>Resume</button>
        <button onClick={restartApp}>Restart</button>
        <button onClick={reinstallApp}>Reinstall</button>
        <button
          disabled={!phone.isBackgroundFetchEnabled}
          onClick={() => getPhoneControls()?.runBackgroundFetch()}
        >
          Run background fetch
        </button>
      </div>
      <TextForm
        label="Deep link"
        placeholder="taktline://stop/…"
        submitLabel="Open"
        onSubmit={url => getPhoneControls()?.openLink(url)}
      />
      {request && (
        <div className="item" role="status">
          <strong>{REQUEST_LABELS[request.type]}</strong>
          {request.type === 'openUrl' ? (
            <a href={request.value} rel="noreferrer" target="_blank">
              {request.value}
            </a>
          ) : (
            request.value
          )}
        </div>
      )}
    </Panel>
  );
}
