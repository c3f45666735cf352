import { useState } from 'react';
import { AppPanel } from './AppPanel';
import { ClockPanel } from './ClockPanel';
import { DevicePanel } from './DevicePanel';
import { LocationPanel } from './LocationPanel';
import { MailPanel } from './MailPanel';
import { NotificationPanel } from './NotificationPanel';
import { PhoneFrame } from './PhoneFrame';
import { usePreview } from './PreviewContext';
import { RealtimePanel } from './RealtimePanel';
import { WidgetPanel } from './WidgetPanel';

const DEFAULT_SCREEN_WIDTH = 390;

export function PreviewPage() {
  const { region } = usePreview();
  const [screenWidth, setScreenWidth] = useState(DEFAULT_SCREEN_WIDTH);
  return (
    <div className="page">
      <PhoneFrame screenWidth={screenWidth} />
      <aside>
        <header>
          <h1>Taktline preview</h1>
          <p>{region.name} · Payments, mail and the phone are simulated.</p>
        </header>
        <div className="column">
          <DevicePanel
            screenWidth={screenWidth}
            onScreenWidthChange={setScreenWidth}
          />
          <LocationPanel />
          <ClockPanel />
          <AppPanel />
        </div>
        <div className="column">
          <MailPanel />
          <RealtimePanel />
          <WidgetPanel />
          <NotificationPanel />
        </div>
      </aside>
    </div>
  );
}
