import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles, type ColorName, type Theme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'accessibilityLabel' | 'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  /** Color of the title and the icon. */
  color?: ColorName;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  trailing,
  hasChevron,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles(createStyles);
  // Large text needs the icon's width to avoid breaking words.
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <Icon icon={icon} color={color ?? 'textSecondary'} />
      )}
      <View style={styles.texts}>
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1 },
  });
