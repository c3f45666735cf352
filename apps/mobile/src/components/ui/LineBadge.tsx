import { View } from 'react-native';
import {
  getLineColors,
  useStyles,
  useTheme,
  type LineAppearance,
} from '../../theme';
import { createStyles } from './Badge.styles';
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
