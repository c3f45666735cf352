import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles, useTheme, type ColorName, type Theme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  tinted: 'primary',
  neutral: 'text',
  plain: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  /** 44 points high instead of 54. */
  isCompact?: boolean;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.base, !isCompact && styles.large, styles[variant], style]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={color} size={isCompact ? 16 : 20} />
      )}
      <Text
        size={isCompact ? 'label' : 'body'}
        weight={isCompact ? 'semibold' : 'bold'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    large: {
      minHeight: sizes.primaryButton,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
    },
    primary: { backgroundColor: colors.primaryFill },
    primaryPressed: { backgroundColor: colors.primaryPressed },
    tinted: { backgroundColor: colors.primaryTintStrong },
    neutral: { backgroundColor: colors.control },
    plain: { backgroundColor: 'transparent' },
    danger: { backgroundColor: colors.dangerTint },
  });
