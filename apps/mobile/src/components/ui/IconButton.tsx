import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type ColorName, type Theme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_DISPLAYED_COUNT = 99;

interface IconButtonProps {
  icon: IconComponent;
  /** Accessibility label; it should spell out `count`. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'neutral' | 'floating';
  color?: ColorName;
  /** Shown as a bubble when above 0. */
  count?: number;
  countColor?: 'dangerFill' | 'primaryFill';
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  count = 0,
  countColor = 'dangerFill',
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, variant !== 'plain' && styles[variant]]}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 22 : 20}
        color={color}
        isFilled={isFilled}
      />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors[countColor] }]}>
          <Text
            size="caption"
            weight="bold"
            color="onFill"
            maxFontSizeMultiplier={1.3}
          >
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, floatingShadow, radius, spacing }: Theme) =>
  StyleSheet.create({
    base: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    neutral: { backgroundColor: colors.control },
    floating: {
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.card,
      boxShadow: floatingShadow,
    },
    count: {
      position: 'absolute',
      top: 3,
      right: 2,
      minWidth: 16,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
    },
  });
