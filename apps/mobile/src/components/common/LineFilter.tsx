import type { Line } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { describeLine } from '../../utils/transitLabels';
import { Chip, MODE_ICONS } from '../ui';
import { ChipScroller } from './ChipScroller';

interface LineFilterProps {
  lines: Line[];
  /** Null selects all lines. */
  lineId: string | null;
  onChange(lineId: string | null): void;
}

export function LineFilter({ lines, lineId, onChange }: LineFilterProps) {
  const { t } = useTranslation();
  return (
    <ChipScroller label={t('departures.filterByLine')}>
      <Chip
        role="radio"
        label={t('departures.allLines')}
        isSelected={lineId === null}
        onPress={() => onChange(null)}
      />
      {lines.map(line => (
        <Chip
          key={line.lineId}
          role="radio"
          label={line.line}
          accessibilityLabel={describeLine(t, line)}
          icon={MODE_ICONS[line.mode]}
          isSelected={line.lineId === lineId}
          onPress={() => onChange(line.lineId)}
        />
      ))}
    </ChipScroller>
  );
}
