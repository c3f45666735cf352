import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme, type Theme } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  /** Moves children to the next line when large text leaves no room. */
  canWrap?: boolean;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

export function Row({
  gap = 'sm',
  canWrap,
  isSpread,
  style,
  ...viewProps
}: RowProps) {
  const { spacing } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { columnGap: spacing[gap], rowGap: spacing.xs },
        canWrap && styles.wrap,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
