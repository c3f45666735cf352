import { StyleSheet, View } from 'react-native';
import {
  getLineColors,
  useStyles,
  useTheme,
  type LineAppearance,
  type Theme,
} from '../../theme';
import { MODE_ICONS } from './modeIcons';
import { Text } from './Text';

interface LineBadgeProps {
  /** A `Line`, `Departure`, `Trip` or `TransitLeg`. */
  line: LineAppearance & { line: string };
}

export function LineBadge({ line }: LineBadgeProps) {
  const { iconStroke } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = getLineColors(line);
  const ModeIcon = MODE_ICONS[line.mode];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <View aria-hidden>
        <ModeIcon
          size={14}
          color={foreground}
          strokeWidth={iconStroke.active}
        />
      </View>
      <Text size="label" weight="bold" style={{ color: foreground }}>
        {line.line}
      </Text>
    </View>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: 7,
      paddingVertical: 2,
      borderRadius: radius.badge,
    },
  });
