import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** A selected `radio` is solid; the other roles are tinted. An unselected `checkbox` is struck through. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconComponent;
  accessibilityLabel?: string;
  /** Takes a share of the row's free space in place of most of its padding. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel = label,
  isStretched,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const isSolid = role === 'radio';
  const selectedColor = isSolid ? 'onFill' : 'primary';
  const color = isSelected ? selectedColor : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          isSelected && (isSolid ? styles.solid : styles.tinted),
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          size="label"
          weight="semibold"
          color={color}
          isStruck={role === 'checkbox' && !isSelected}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    target: { justifyContent: 'center', paddingVertical: 2, maxWidth: '100%' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 34,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
    stretchedTarget: { flexGrow: 1 },
    stretchedPill: { paddingHorizontal: spacing.xs },
    solid: {
      borderColor: colors.primaryFill,
      backgroundColor: colors.primaryFill,
    },
    tinted: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
  });
