import type { Leg } from '@taktline/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon, LineBadge, MODE_ICONS, Row, Text } from '../../../components/ui';
import { getLineStrokeColor, useTheme } from '../../../theme';
import { getLegMinutes } from '../../../utils/journeyTimes';
import { isTransitLeg } from '../../../utils/transitLeg';

/** Shorter walks between two vehicles are left out of the badge row. */
const MIN_LISTED_TRANSFER_WALK_MINUTES = 4;

/** A bar of the legs in proportion to their durations, above their badges. */
export function LegSummary({ legs }: { legs: Leg[] }) {
  const theme = useTheme();
  const listedLegs = legs.filter(
    (leg, index) =>
      isTransitLeg(leg) ||
      index === 0 ||
      index === legs.length - 1 ||
      getLegMinutes(leg) >= MIN_LISTED_TRANSFER_WALK_MINUTES,
  );
  return (
    <>
      <View style={styles.bar}>
        {legs.map((leg, index) => (
          <View
            key={index}
            style={[
              styles.barSegment,
              {
                flexGrow: getLegMinutes(leg),
                backgroundColor: isTransitLeg(leg)
                  ? getLineStrokeColor(leg, theme)
                  : theme.colors.borderStrong,
              },
            ]}
          />
        ))}
      </View>
      <Row gap="xs" canWrap>
        {listedLegs.map((leg, index) => (
          <Row key={index} gap="xs">
            {isTransitLeg(leg) ? (
              <LineBadge line={leg} />
            ) : (
              <View style={styles.walk}>
                <Icon icon={MODE_ICONS.walk} size={14} color="textSecondary" />
                <Text size="caption" color="textSecondary">
                  {getLegMinutes(leg)}
                </Text>
              </View>
            )}
            {index < listedLegs.length - 1 && (
              <Icon
                icon={ChevronRight}
                size={12}
                color="borderStrong"
                isActive
              />
            )}
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: 2 },
  barSegment: { height: 5, minWidth: 5, borderRadius: 3 },
  walk: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
