import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { JourneyFare } from '../utils/journeyFare';

export function getCoverageAppearance({ isCovered }: JourneyFare) {
  return isCovered
    ? ({ tone: 'primary', icon: Check } as const)
    : ({ tone: 'warning', icon: Clock } as const);
}
