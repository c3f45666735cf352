import type { StationPlan } from '@taktline/core';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ui';
import { useStyles, type Theme } from '../../../theme';
import {
  describeStepFree,
  describeTransferRole,
  type TransferPlatforms,
} from '../utils/stationLabels';
import { PlatformRow } from './PlatformRow';

interface StationPartListProps {
  plan: StationPlan;
  transfer: TransferPlatforms;
  selectedStopId?: string;
  onSelect(stopId: string | undefined): void;
}

/** The platforms of a transfer come first, then the other platforms, then the entrances. */
export function StationPartList({
  plan,
  transfer,
  selectedStopId,
  onSelect,
}: StationPartListProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getPriority = (stopId: string) =>
    [transfer.departureStopId, transfer.arrivalStopId].indexOf(stopId);
  const platforms = [...plan.platforms].sort(
    (first, second) => getPriority(second.stopId) - getPriority(first.stopId),
  );
  return (
    <ScrollView>
      {platforms.map(platform => (
        <PlatformRow
          key={platform.stopId}
          platform={platform}
          transferLabel={describeTransferRole(t, transfer, platform.stopId)}
          isSelected={platform.stopId === selectedStopId}
          onPress={() =>
            onSelect(
              platform.stopId === selectedStopId ? undefined : platform.stopId,
            )
          }
        />
      ))}
      {plan.entrances.map(({ stopId, name, stepFree }) => (
        <View key={stopId} style={styles.entrance}>
          <ListRow
            icon={LogIn}
            title={name ?? t('map.entrance')}
            subtitle={describeStepFree(t, stepFree)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    entrance: {
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
