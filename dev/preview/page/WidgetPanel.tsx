import { findWidgetEntry } from '../../../apps/mobile/src/platform/widgetService';
import { getPhoneControls } from './appFrame';
import { Panel } from './Panel';
import { usePreview } from './PreviewContext';
import { useClocks } from './useClocks';

export function WidgetPanel() {
  const { phone } = usePreview();
  const entry = findWidgetEntry(phone.widgetTimeline, useClocks().deviceTimeMs);
  return (
    <Panel title="Home-screen widget">
      {entry ? (
        <div className={`widget ${entry.kind}`}>
          <h3>{entry.heading}</h3>
          {entry.items.map(item => (
            <button
              className="item"
              key={item.url}
              onClick={() => getPhoneControls()?.openLink(item.url)}
            >
              <strong>{item.title}</strong>
              {item.subtitle}
            </button>
          ))}
        </div>
      ) : (
        <p>The app has not published a timeline.</p>
      )}
    </Panel>
  );
}
