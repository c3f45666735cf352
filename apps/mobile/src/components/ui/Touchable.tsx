import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles, type Theme } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A button with a 44-point minimum target and pressed and disabled states. */
export function Touchable({
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    base: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
  });
