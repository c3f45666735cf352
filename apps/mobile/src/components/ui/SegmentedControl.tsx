import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** The track has the page's background color, so place it on a card or in a `Screen` header. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                size="label"
                weight="semibold"
                align="center"
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      maxWidth: '100%',
      borderRadius: radius.control,
      backgroundColor: colors.control,
    },
    target: { flexGrow: 1, maxWidth: '100%', padding: TRACK_PADDING },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: radius.control - TRACK_PADDING,
    },
    selected: {
      borderColor: colors.border,
      backgroundColor: colors.controlSelected,
    },
  });
