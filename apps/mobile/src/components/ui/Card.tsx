import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?(): void;
  /** The label of that button. */
  accessibilityLabel?: string;
  /** Drops the vertical padding, for a card of `ListRow`s. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isList,
  style,
}: CardProps) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isList && styles.list, style];
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    list: { paddingVertical: 0 },
  });
