import { PendingState } from './PendingState';
import { Screen } from '../ui';

interface PendingViewProps {
  title: string;
  errorCode: string | null;
  onRetry(): void;
  onBack(): void;
}

/** The loading, error and offline states of a screen that a deep link opens. */
export function PendingView({
  title,
  errorCode,
  onRetry,
  onBack,
}: PendingViewProps) {
  return (
    <Screen title={title} onBack={onBack}>
      <PendingState errorCode={errorCode} onRetry={onRetry} />
    </Screen>
  );
}
