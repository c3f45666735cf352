import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SheetHost } from './src/components/modals/SheetHost';
import { RecoveryScreen } from './src/features/tickets/screens/RecoveryScreen';
import { AppNavigator } from './src/navigation/AppNavigator';
import { AppEffects } from './src/services/AppEffects';
import { AppProviders } from './src/services/AppProviders';
import type { AppServices } from './src/services/createAppServices';

export function App({ services }: { services: AppServices }) {
  // The link that launched the app may have caused the error.
  const [opensInitialUrl, setOpensInitialUrl] = useState(true);
  return (
    <AppProviders services={services}>
      <ErrorBoundary
        FallbackComponent={RecoveryScreen}
        onReset={() => setOpensInitialUrl(false)}
      >
        <AppEffects />
        <SheetHost>
          <AppNavigator opensInitialUrl={opensInitialUrl} />
        </SheetHost>
      </ErrorBoundary>
    </AppProviders>
  );
}
