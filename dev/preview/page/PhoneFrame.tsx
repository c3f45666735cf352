import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Sun from 'lucide-react-native/icons/sun';
import Wifi from 'lucide-react-native/icons/wifi';
import { APP_FRAME_ID } from './appFrame';
import { usePreview } from './PreviewContext';
import { useClocks } from './useClocks';

export function PhoneFrame({ screenWidth }: { screenWidth: number }) {
  const { phone } = usePreview();
  const { deviceTimeMs, formatTime } = useClocks();
  const NetworkIcon = phone.isAirplaneMode ? Plane : Wifi;
  return (
    <main className="phone">
      <iframe
        id={APP_FRAME_ID}
        src="/?framed"
        title="Taktline app"
        width={screenWidth}
      />
      <div className="status-bar">
        <span>{formatTime(deviceTimeMs)}</span>
        <span>
          {phone.isMaxBrightness && (
            <Sun aria-label="Maximum brightness" size={17} />
          )}
          <NetworkIcon size={17} />
          <BatteryFull size={22} />
        </span>
      </div>
      <div className="camera" />
      <div className="home-indicator" />
    </main>
  );
}
