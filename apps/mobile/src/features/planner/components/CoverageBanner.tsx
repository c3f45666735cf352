import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeCoverage } from '../utils/fareLabels';
import type { JourneyFare } from '../utils/journeyFare';
import { getCoverageAppearance } from './getCoverageAppearance';

export function CoverageBanner({ fare }: { fare: JourneyFare }) {
  const { t } = useTranslation();
  const title = describeCoverage(t, fare, useFormatter().formatDuration);
  return title ? (
    <Banner title={title} {...getCoverageAppearance(fare)} />
  ) : null;
}
