import { AppNavigator } from './src/navigation/AppNavigator';
import { AppEffects } from './src/services/AppEffects';
import { AppProviders } from './src/services/AppProviders';
import type { AppServices } from './src/services/createAppServices';

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <AppEffects />
      <AppNavigator />
    </AppProviders>
  );
}
