import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    notices: { gap: spacing.sm },
    heading: { paddingVertical: spacing.sm },
  });
