import type { PhoneState } from '../../fakes/app/phoneStore';
import { restartApp } from './appFrame';
import { Panel } from './Panel';
import { usePreview } from './PreviewContext';
import { RadioGroup } from './RadioGroup';

interface DevicePanelProps {
  screenWidth: number;
  onScreenWidthChange(screenWidth: number): void;
}

export function DevicePanel({
  screenWidth,
  onScreenWidthChange,
}: DevicePanelProps) {
  const { phone, setPhone } = usePreview();
  function applyAndRestart(change: Partial<PhoneState>) {
    setPhone(change);
    restartApp();
  }
  return (
    <Panel title="Device">
      <RadioGroup
        label="Airplane mode"
        options={{ Off: false, On: true }}
        value={phone.isAirplaneMode}
        onChange={isAirplaneMode => setPhone({ isAirplaneMode })}
      />
      <RadioGroup
        label="Language"
        options={{ Auto: null, English: 'en', Deutsch: 'de' }}
        value={phone.language}
        onChange={language => applyAndRestart({ language })}
      />
      <RadioGroup
        label="Theme"
        options={{ Auto: null, Light: 'light', Dark: 'dark' }}
        value={phone.colorScheme}
        onChange={colorScheme => setPhone({ colorScheme })}
      />
      <RadioGroup
        label="Text size"
        options={{ '100%': 1, '135%': 1.35, '200%': 2 }}
        value={phone.fontScale}
        onChange={fontScale => applyAndRestart({ fontScale })}
      />
      <RadioGroup
        label="Screen width"
        options={{ 320: 320, 390: 390, 430: 430 }}
        value={screenWidth}
        onChange={onScreenWidthChange}
      />
    </Panel>
  );
}
