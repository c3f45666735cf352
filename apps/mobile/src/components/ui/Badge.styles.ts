import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: radius.badge,
    },
  });
