import type { Line } from '@taktline/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineFilter } from '../../../components/common/LineFilter';
import { IconButton, Text } from '../../../components/ui';
import { useAgeLabel } from '../../../hooks/useAgeLabel';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useStyles, type Theme } from '../../../theme';

interface DepartureCardHeaderProps {
  stopName: string;
  /** Null hides the age. */
  updatedAtMs: number | null;
  lines: Line[];
  lineId: string | null;
  onSelectLine(lineId: string | null): void;
  /** `IconButton`s. */
  actions: ReactNode;
}

function AgeLabel({ updatedAtMs }: { updatedAtMs: number }) {
  return (
    <Text size="caption" color="textSecondary" isTabular>
      {useAgeLabel(updatedAtMs, true)}
    </Text>
  );
}

export function DepartureCardHeader({
  stopName,
  updatedAtMs,
  lines,
  lineId,
  onSelectLine,
  actions,
}: DepartureCardHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [isFilterOpen, setIsFilterOpen] = useState(lineId !== null);

  // Closing the filter clears it, so no hidden filter shortens the list.
  function toggleFilter() {
    setIsFilterOpen(!isFilterOpen);
    onSelectLine(null);
  }

  return (
    <View style={styles.header}>
      <View style={!isLargeText && styles.titleRow}>
        <View style={!isLargeText && styles.title}>
          <Text role="heading" size="headline" weight="bold">
            {stopName}
          </Text>
          {updatedAtMs !== null && <AgeLabel updatedAtMs={updatedAtMs} />}
        </View>
        <View style={styles.actions}>
          {lines.length > 1 && (
            <IconButton
              icon={ListFilter}
              label={t(
                isFilterOpen
                  ? 'departures.closeFilter'
                  : 'departures.filterByLine',
              )}
              color={isFilterOpen ? 'primary' : 'text'}
              onPress={toggleFilter}
            />
          )}
          {actions}
        </View>
      </View>
      {isFilterOpen && (
        <LineFilter lines={lines} lineId={lineId} onChange={onSelectLine} />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: { gap: spacing.sm, paddingVertical: spacing.md },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  });
