import { FlashList } from '@shopify/flash-list';
import type { Alert } from '@taktline/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { LineFilter } from '../../../components/common/LineFilter';
import { PendingState } from '../../../components/common/PendingState';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Button, EmptyState, Screen, Text } from '../../../components/ui';
import { useStyles } from '../../../theme';
import type { DataStatus } from '../../../utils/dataStatus';
import { AlertCard } from '../components/AlertCard';
import {
  affectsLine,
  groupAlerts,
  listAffectedLines,
  type AlertListItem,
} from '../utils/alertLists';
import { createStyles } from './DisruptionsScreen.styles';

interface DisruptionsViewProps {
  alerts: Alert[] | undefined;
  status: DataStatus;
  nowMs: number;
  onOpenAlert(alertId: string): void;
  /** Present when `alerts` is a selection. */
  onShowAll?(): void;
  onRetry(): void;
  onBack(): void;
}

const getItemKey = (item: AlertListItem) =>
  typeof item === 'string' ? item : `alert:${item.id}`;
const getItemType = (item: AlertListItem) => typeof item;

export function DisruptionsView({
  alerts,
  status,
  nowMs,
  onOpenAlert,
  onShowAll,
  onRetry,
  onBack,
}: DisruptionsViewProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [selectedLineId, setSelectedLineId] = useState<string | null>(null);
  const screenProps = { title: t('disruptions.title'), onBack };
  if (!alerts) {
    return (
      <Screen {...screenProps}>
        <PendingState errorCode={status.errorCode} onRetry={onRetry} />
      </Screen>
    );
  }

  const lines = listAffectedLines(alerts);
  // The filter resets when the last alert of `selectedLineId` ends.
  const lineId =
    lines.find(line => line.lineId === selectedLineId)?.lineId ?? null;
  const renderItem = ({ item }: { item: AlertListItem }) =>
    typeof item === 'string' ? (
      <Text role="heading" weight="bold" style={styles.heading}>
        {t(`disruptions.${item}`)}
      </Text>
    ) : (
      <AlertCard
        alert={item}
        nowMs={nowMs}
        onPress={() => onOpenAlert(item.id)}
      />
    );

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      header={
        lines.length > 0 && (
          <LineFilter
            lines={lines}
            lineId={lineId}
            onChange={setSelectedLineId}
          />
        )
      }
    >
      <FlashList
        key={lineId}
        data={groupAlerts(
          alerts.filter(alert => lineId === null || affectsLine(alert, lineId)),
        )}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <CachedDataBanner status={status} />
            <TimeZoneNote timeMs={nowMs} />
          </>
        }
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('disruptions.emptyTitle')}
            message={t('disruptions.emptyHint')}
          />
        }
        ListFooterComponent={
          onShowAll && (
            <Button
              label={t('disruptions.showAll')}
              variant="plain"
              isCompact
              onPress={onShowAll}
            />
          )
        }
      />
    </Screen>
  );
}
