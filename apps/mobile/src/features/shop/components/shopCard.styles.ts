import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    texts: { flex: 1, gap: 2 },
    /** Aligns a trailing icon button's glyph with the card's padding. */
    cornerAction: {
      alignSelf: 'flex-start',
      marginTop: -spacing.md,
      marginRight: -spacing.md,
      marginBottom: -spacing.md,
    },
  });
