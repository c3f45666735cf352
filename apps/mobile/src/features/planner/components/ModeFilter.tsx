import type { TransitMode } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showToast } from '../../../components/modals';
import { Chip, Row } from '../../../components/ui';
import { useRegion } from '../../../hooks/useRegion';

/** Chips stretch only to fill a single row. */
const MAX_CHIPS_PER_ROW = 4;

interface ModeFilterProps {
  excludedModes: TransitMode[];
  onChange(excludedModes: TransitMode[]): void;
}

export function ModeFilter({ excludedModes, onChange }: ModeFilterProps) {
  const { t } = useTranslation();
  const { modes } = useRegion();

  function toggleMode(toggledMode: TransitMode) {
    const nextExcludedModes = modes.filter(
      mode => excludedModes.includes(mode) !== (mode === toggledMode),
    );
    if (nextExcludedModes.length === modes.length) {
      showToast(t('planner.lastModeRequired'));
    } else {
      onChange(nextExcludedModes);
    }
  }

  if (modes.length < 2) {
    return null;
  }
  return (
    <Row
      role="group"
      aria-label={t('planner.modes')}
      gap="xs"
      canWrap
      style={styles.row}
    >
      {modes.map(mode => (
        <Chip
          key={mode}
          role="checkbox"
          label={t(`transit.modes.${mode}`)}
          isSelected={!excludedModes.includes(mode)}
          onPress={() => toggleMode(mode)}
          isStretched={modes.length <= MAX_CHIPS_PER_ROW}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
