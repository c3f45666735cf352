import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegion } from '../../../hooks/useRegion';
import type { TimeSelection } from '../../../utils/journeySearch';
import { describeTimeSelection } from '../utils/searchLabels';

export function useTimeSelectionLabels(time: TimeSelection, nowMs: number) {
  const { t } = useTranslation();
  const { timeZone } = useRegion();
  return describeTimeSelection(time, {
    t,
    formatter: useFormatter(),
    nowMs,
    timeZone,
  });
}
