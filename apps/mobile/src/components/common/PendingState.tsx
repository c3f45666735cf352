import { ErrorState, Skeleton } from '../ui';

interface PendingStateProps {
  errorCode: string | null;
  onRetry(): void;
}

/** Renders a skeleton while `errorCode` is null, and otherwise the error state. */
export function PendingState({ errorCode, onRetry }: PendingStateProps) {
  return errorCode === null ? (
    <Skeleton />
  ) : (
    <ErrorState errorCode={errorCode} onRetry={onRetry} />
  );
}
