import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme, type ColorName, type Theme } from '../../theme';

interface TextProps extends NativeTextProps {
  size?: keyof Theme['typography'];
  weight?: keyof Theme['fonts'];
  color?: ColorName;
  align?: 'center' | 'right';
  /** Fixed-width digits, for times and prices. */
  isTabular?: boolean;
  isStruck?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isTabular,
  isStruck,
  style,
  ...textProps
}: TextProps) {
  const { typography, fonts, colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.base,
        typography[size],
        { fontFamily: fonts[weight], color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing it.
  base: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
