import type DeviceBrightness from '@adrianso/react-native-device-brightness';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { BrightnessService } from '../deviceServices';

export type BrightnessLibrary = Pick<
  typeof DeviceBrightness,
  'getBrightnessLevel' | 'setBrightnessLevel'
>;

const MAX_LEVEL = 1;

export function createBrightnessService(
  library: BrightnessLibrary,
): BrightnessService {
  // On Android the saved level is -1, which follows the system setting.
  let savedLevel: number | null = null;
  // A restore must not run before `savedLevel` has been read.
  const enqueueChange = createSerialQueue();

  async function applyBrightness(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      savedLevel ??= await library.getBrightnessLevel();
      await library.setBrightnessLevel(MAX_LEVEL);
    } else if (savedLevel !== null) {
      await library.setBrightnessLevel(savedLevel);
      savedLevel = null;
    }
  }

  return {
    setMaxBrightness: isEnabled =>
      enqueueChange(() => applyBrightness(isEnabled)),
  };
}
