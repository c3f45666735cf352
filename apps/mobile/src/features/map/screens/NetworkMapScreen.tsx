import { useRegion } from '../../../hooks/useRegion';
import type { ScreenProps } from '../../../navigation/types';
import { CachedMapDocument } from '../components/CachedMapDocument';
import { NetworkMapView } from './NetworkMapScreen.view';

export function NetworkMapScreen({ navigation }: ScreenProps<'NetworkMap'>) {
  const { networkMaps } = useRegion();
  return (
    <NetworkMapView
      networkMaps={networkMaps}
      Document={CachedMapDocument}
      onBack={navigation.goBack}
    />
  );
}
