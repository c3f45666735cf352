import { ErrorBoundary } from 'react-error-boundary';
import { RecoveryScreen } from './src/features/tickets/screens/RecoveryScreen';
import { AppNavigator } from './src/navigation/AppNavigator';
import { AppEffects } from './src/services/AppEffects';
import { AppProviders } from './src/services/AppProviders';
import type { AppServices } from './src/services/createAppServices';

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <AppEffects />
        <AppNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
