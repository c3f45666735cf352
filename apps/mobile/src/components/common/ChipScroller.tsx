import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStyles, type Theme } from '../../theme';

interface ChipScrollerProps {
  /** Accessibility label of the group. */
  label: string;
  /** `Chip`s with the role `radio`. */
  children: ReactNode;
}

/** Scrolls from edge to edge of a parent with the standard horizontal padding. */
export function ChipScroller({ label, children }: ChipScrollerProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    scroller: {
      flexGrow: 0,
      marginHorizontal: -spacing.lg,
      // A chip's touch target is taller than its pill.
      marginVertical: -spacing.xs,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
