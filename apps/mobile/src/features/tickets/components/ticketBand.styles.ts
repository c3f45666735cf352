import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from '../../../theme';

// An inspector sees the same colors in both themes.
const { primaryFill, success } = THEMES.light.colors;

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    band: {
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 86,
      padding: spacing.lg,
      overflow: 'hidden',
    },
    valid: { backgroundColor: primaryFill },
    touched: { backgroundColor: success },
    upcoming: { backgroundColor: colors.warningTint },
    expired: { backgroundColor: colors.dangerTint },
  });
