import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useStyles, type Theme } from '../../../theme';

interface MapPanelProps {
  title: string;
  isInitiallyExpanded?: boolean;
  /** A scrolling list; unmounted while the panel is collapsed. */
  children: ReactNode;
}

/** The list that accompanies a map. It shares the screen with the map and never covers it. */
export function MapPanel({
  title,
  isInitiallyExpanded = false,
  children,
}: MapPanelProps) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={[styles.panel, isExpanded && styles.expanded]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text weight="bold">{title}</Text>
        <Icon
          icon={isExpanded ? ChevronDown : ChevronUp}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    expanded: { height: '48%' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
