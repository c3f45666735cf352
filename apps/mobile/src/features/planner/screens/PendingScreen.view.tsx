import { ErrorState, Screen, Skeleton } from '../../../components/ui';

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
      {errorCode ? (
        <ErrorState errorCode={errorCode} onRetry={onRetry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
