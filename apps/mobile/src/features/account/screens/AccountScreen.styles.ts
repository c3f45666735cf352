import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    texts: { flex: 1 },
    avatar: {
      padding: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTint,
    },
  });
