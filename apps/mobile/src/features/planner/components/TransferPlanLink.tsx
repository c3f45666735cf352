import type { Journey } from '@taktline/core';
import { usePrefetchQuery } from '@tanstack/react-query';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStationPlanQuery } from '../../../api/getStationPlanQuery';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useAppServices } from '../../../hooks/useAppServices';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../../theme';
import { getTransitLegs, type TransitLeg } from '../../../utils/transitLeg';

/** Opens the station plan of the transfer to `nextLeg`, with both platforms marked. */
export function TransferPlanLink({
  journey,
  nextLeg,
}: {
  journey: Journey;
  nextLeg: TransitLeg;
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const stopId = nextLeg.fromStopId;
  // A station often has no reception, so the plan is prefetched.
  usePrefetchQuery(getStationPlanQuery(useAppServices().api.transit, stopId));
  const transitLegs = getTransitLegs(journey);
  const arrivalStopId = transitLegs[transitLegs.indexOf(nextLeg) - 1]?.toStopId;
  return (
    <Touchable
      aria-label={t('map.stationPlanOf', { name: nextLeg.from.name })}
      onPress={() =>
        navigation.push('StationPlan', {
          stopId,
          arrivalStopId,
          departureStopId: stopId,
        })
      }
      style={styles.link}
    >
      <Icon icon={Signpost} size={14} color="primary" />
      <Text size="caption" weight="semibold" color="primary">
        {t('map.stationPlan')}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The touch target is higher than the row of captions around it.
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginVertical: -6,
    },
  });
