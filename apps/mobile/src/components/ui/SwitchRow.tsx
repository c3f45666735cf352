import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles, useTheme, type Theme } from '../../theme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one touch target and one screen-reader element. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
}: SwitchRowProps) {
  const { transitionMs } = useTheme();
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: transitionMs,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radius.pill,
      backgroundColor: colors.borderStrong,
    },
    checkedTrack: { backgroundColor: colors.primaryFill },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.onFill,
    },
  });
