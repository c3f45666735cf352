import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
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
  onPress,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles(createStyles);
  const navigation = useContext(NavigationContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      // A screen receives taps until its transition ends, so a double tap would navigate twice.
      onPress={event => navigation?.isFocused() !== false && onPress?.(event)}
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
