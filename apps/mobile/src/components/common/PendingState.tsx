import { ErrorState, Skeleton } from '../ui';

interface PendingStateProps {
  errorCode: string | null;
  onRetry(): void;
}

/** Stands in for data that has not arrived: a skeleton, or the reason why it cannot load. */
export function PendingState({ errorCode, onRetry }: PendingStateProps) {
  return errorCode === null ? (
    <Skeleton />
  ) : (
    <ErrorState errorCode={errorCode} onRetry={onRetry} />
  );
}
