import type { TransitMode } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import {
  describePlatform,
  type PlatformAssignment,
} from '../../utils/transitLabels';
import { Badge } from '../ui';

interface PlatformBadgeProps {
  mode: TransitMode;
  stopTime: PlatformAssignment;
}

export function PlatformBadge({ mode, stopTime }: PlatformBadgeProps) {
  const { t } = useTranslation();
  const label = describePlatform(t, mode, stopTime);
  return label ? (
    <Badge
      label={label}
      tone={stopTime.plannedPlatform ? 'warning' : 'neutral'}
    />
  ) : null;
}
