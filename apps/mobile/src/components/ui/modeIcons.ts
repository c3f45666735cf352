import type { LegMode } from '@taktline/core';
import BusFront from 'lucide-react-native/icons/bus-front';
import CableCar from 'lucide-react-native/icons/cable-car';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import SquareM from 'lucide-react-native/icons/square-m';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { IconComponent } from './Icon';

export const MODE_ICONS: Record<LegMode, IconComponent> = {
  walk: Footprints,
  bus: BusFront,
  tram: TramFront,
  suburban: TrainFrontTunnel,
  regional: TrainFront,
  metro: SquareM,
  ferry: Ship,
  cable: CableCar,
};
