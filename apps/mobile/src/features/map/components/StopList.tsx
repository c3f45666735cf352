import { FlashList } from '@shopify/flash-list';
import { getMetersBetween, type Coordinates, type Stop } from '@taktline/core';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  IconButton,
  ListRow,
  MODE_ICONS,
  Row,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useStyles, type Theme } from '../../../theme';
import { joinLabels } from '../../../utils/transitLabels';
import { getPrimaryMode } from '../utils/getPrimaryMode';

export interface StopListProps {
  /** Undefined while loading. */
  stops: Stop[] | undefined;
  position: Coordinates | null;
  onOpenDepartures(stop: Stop): void;
  onOpenStationPlan(stop: Stop): void;
}

export function StopList({
  stops,
  position,
  onOpenDepartures,
  onOpenStationPlan,
}: StopListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const rows = stops
    ?.map(stop => ({
      stop,
      meters: position ? getMetersBetween(position, stop) : 0,
    }))
    .sort((first, second) => first.meters - second.meters);
  const renderHint = (text: string) => (
    <Text size="label" color="textSecondary" style={styles.hint}>
      {text}
    </Text>
  );
  // In large text the hint would push the stops out of view.
  const hintSlot = useIsLargeText()
    ? 'ListFooterComponent'
    : 'ListHeaderComponent';
  return (
    <FlashList
      data={rows}
      keyExtractor={({ stop }) => stop.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      {...{ [hintSlot]: renderHint(t('map.longPressHint')) }}
      ListEmptyComponent={
        stops ? (
          renderHint(t('map.noStops'))
        ) : (
          <Skeleton cardCount={2} lineCount={2} />
        )
      }
      renderItem={({ item: { stop, meters } }) => {
        const modeLabel = joinLabels(
          stop.modes.map(mode => t(`transit.modes.${mode}`)),
        );
        return (
          <Row>
            <View style={styles.stop}>
              <ListRow
                icon={MODE_ICONS[getPrimaryMode(stop.modes)]}
                title={stop.name}
                subtitle={joinLabels(
                  [position && formatter.formatDistance(meters), modeLabel],
                  ' · ',
                )}
                accessibilityLabel={joinLabels([
                  t('map.openDepartures', { name: stop.name }),
                  position && formatter.formatSpokenDistance(meters),
                  modeLabel,
                ])}
                onPress={() => onOpenDepartures(stop)}
              />
            </View>
            <IconButton
              icon={Signpost}
              variant="neutral"
              label={t('map.stationPlanOf', { name: stop.name })}
              onPress={() => onOpenStationPlan(stop)}
            />
          </Row>
        );
      }}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg },
    hint: { paddingBottom: spacing.sm },
    stop: { flex: 1 },
  });
