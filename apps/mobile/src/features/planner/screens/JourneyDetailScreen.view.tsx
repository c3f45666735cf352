import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../../components/ui';
import { getJourneyTimes } from '../../../utils/journeyTimes';
import { InterruptionBanner } from '../components/InterruptionBanner';
import { JourneyHeader } from '../components/JourneyHeader';
import {
  JourneyTimeline,
  type JourneyTimelineProps,
} from '../components/timeline/JourneyTimeline';
import { TrackingChip } from '../components/TrackingChip';
import { findInterruption, type Interruption } from '../utils/interruption';

interface JourneyDetailViewProps extends JourneyTimelineProps {
  nowMs: number;
  isTracked: boolean;
  trackedDestination?: string;
  /** Follows the share button in the top bar. */
  favoriteButton?: ReactNode;
  /** Precedes the `TrackingChip` in the header. */
  mapButton?: ReactNode;
  /** Banners above the timeline: the age of cached data, and alerts. */
  notices?: ReactNode;
  /** Shown below the timeline. */
  fareLink?: ReactNode;
  /** The ticket action. */
  footer?: ReactNode;
  onToggleTracking(): void;
  onShare(): void;
  onShowAlternatives(interruption: Interruption): void;
  onBack(): void;
}

export function JourneyDetailView({
  journey,
  nowMs,
  isTracked,
  trackedDestination,
  favoriteButton,
  mapButton,
  notices,
  fareLink,
  footer,
  onToggleTracking,
  onShare,
  onShowAlternatives,
  onBack,
  ...timelineProps
}: JourneyDetailViewProps) {
  const { t } = useTranslation();
  const interruption = findInterruption(journey);
  const canTrack = isTracked || getJourneyTimes(journey).arrival.timeMs > nowMs;
  return (
    <Screen
      title={t('journey.title')}
      onBack={onBack}
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t('journey.share')}
            onPress={onShare}
          />
          {favoriteButton}
        </>
      }
      header={
        <JourneyHeader journey={journey} nowMs={nowMs}>
          {mapButton}
          {canTrack && (
            <TrackingChip
              isTracked={isTracked}
              trackedDestination={trackedDestination}
              onToggle={onToggleTracking}
            />
          )}
        </JourneyHeader>
      }
      footer={footer}
    >
      {interruption && (
        <InterruptionBanner
          interruption={interruption}
          onShowAlternatives={onShowAlternatives}
        />
      )}
      {notices}
      <JourneyTimeline {...timelineProps} journey={journey} />
      {fareLink}
    </Screen>
  );
}
