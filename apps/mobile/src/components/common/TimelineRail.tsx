import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useStyles, useTheme, type Theme } from '../../theme';

const MARKER_SIZE = 15;
const STROKE_WIDTH = 5;

export interface TimelineRailProps {
  /** Stroke color of the vehicle that arrives here, if any. */
  previousColor: string | null;
  /** Stroke color of the vehicle that leaves here, if any. */
  color: string | null;
  /** Draws a dotted line to the next row. */
  isWalk?: boolean;
}

/** A row's marker, with the end of the previous segment above it and its own segment below. */
export function TimelineRail({
  previousColor,
  color,
  isWalk,
}: TimelineRailProps) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const markerOffset =
    (theme.typography.body.lineHeight * fontScale - MARKER_SIZE) / 2;
  return (
    <View aria-hidden style={styles.rail}>
      <View
        style={[
          styles.stroke,
          {
            height: markerOffset + 2,
            backgroundColor: previousColor ?? undefined,
          },
        ]}
      />
      <View
        style={[
          styles.marker,
          { borderColor: color ?? previousColor ?? theme.colors.text },
        ]}
      />
      <View
        style={[
          styles.stroke,
          styles.segment,
          { backgroundColor: color ?? undefined },
        ]}
      >
        {isWalk && (
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y1={5}
              y2="100%"
              stroke={theme.colors.textSecondary}
              strokeOpacity={0.6}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray="0.1 6"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    rail: { alignItems: 'center' },
    // The overlap closes the gap between a square end and the round marker.
    stroke: { width: STROKE_WIDTH, marginVertical: -1 },
    segment: { flex: 1 },
    marker: {
      zIndex: 1,
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
  });
