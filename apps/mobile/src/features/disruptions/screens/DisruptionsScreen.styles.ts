import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    heading: { paddingVertical: spacing.sm },
  });
