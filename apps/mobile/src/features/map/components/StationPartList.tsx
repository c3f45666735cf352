import type { StationPlan } from '@taktline/core';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ui';
import { useStyles, type Theme } from '../../../theme';
import { describeStepFree } from '../utils/describeStepFree';
import { PlatformRow } from './PlatformRow';

interface StationPartListProps {
  plan: StationPlan;
  arrivalStopId?: string;
  departureStopId?: string;
  selectedStopId?: string;
  onSelect(stopId: string | undefined): void;
}

/** The platforms of a transfer come first, then the other platforms, then the entrances. */
export function StationPartList({
  plan,
  arrivalStopId,
  departureStopId,
  selectedStopId,
  onSelect,
}: StationPartListProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getPriority = (stopId: string) =>
    [departureStopId, arrivalStopId].indexOf(stopId);
  const platforms = [...plan.platforms].sort(
    (left, right) => getPriority(right.stopId) - getPriority(left.stopId),
  );
  return (
    <ScrollView>
      {platforms.map(platform => (
        <PlatformRow
          key={platform.stopId}
          platform={platform}
          transferLabels={[
            ...(platform.stopId === arrivalStopId
              ? [t('map.arrivalPlatform')]
              : []),
            ...(platform.stopId === departureStopId
              ? [t('map.departurePlatform')]
              : []),
          ]}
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
