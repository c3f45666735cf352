import type { Alert } from '@taktline/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { PendingState } from '../../../components/common/PendingState';
import { EmptyState, Screen } from '../../../components/ui';
import type { DataStatus } from '../../../utils/dataStatus';
import { AlertDetails } from '../components/AlertDetails';

interface AlertDetailViewProps {
  alert: Alert | undefined;
  /** The server no longer lists the alert. */
  hasEnded: boolean;
  status: DataStatus;
  nowMs: number;
  onOpenStop(stopId: string): void;
  onShowAll(): void;
  onRetry(): void;
  onBack(): void;
}

export function AlertDetailView({
  alert,
  hasEnded,
  status,
  nowMs,
  onOpenStop,
  onShowAll,
  onRetry,
  onBack,
}: AlertDetailViewProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('transit.disruption')} onBack={onBack}>
      {alert && <CachedDataBanner status={status} />}
      {alert && (
        <AlertDetails alert={alert} nowMs={nowMs} onOpenStop={onOpenStop} />
      )}
      {hasEnded && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('disruptions.endedTitle')}
          message={t('disruptions.endedHint')}
          action={{ label: t('disruptions.showAll'), onPress: onShowAll }}
        />
      )}
      {!alert && !hasEnded && (
        <PendingState errorCode={status.errorCode} onRetry={onRetry} />
      )}
    </Screen>
  );
}
