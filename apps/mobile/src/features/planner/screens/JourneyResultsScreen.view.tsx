import type { Journey } from '@taktline/core';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationBanner } from '../../../components/common/LocationBanner';
import { PendingState } from '../../../components/common/PendingState';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Button, EmptyState, Screen, Text } from '../../../components/ui';
import { LOCATION_DENIED } from '../../../constants/errorCodes';
import { useRegion } from '../../../hooks/useRegion';
import { getEndpointName } from '../../../utils/journeyEndpoint';
import type { JourneySearch } from '../../../utils/journeySearch';
import type { RoutingOptions } from '../../../utils/routingOptions';
import { joinLabels } from '../../../utils/transitLabels';
import { JourneyList, type JourneyListProps } from '../components/JourneyList';
import { useTimeSelectionLabels } from '../hooks/useTimeSelectionLabels';
import {
  describeExcludedModes,
  describeRoutingOptions,
} from '../utils/searchLabels';

interface JourneyResultsViewProps extends Omit<
  JourneyListProps,
  'journeys' | 'searchTimeMs' | 'isStepFree'
> {
  search: JourneySearch;
  options: RoutingOptions;
  journeys: Journey[] | undefined;
  errorCode: string | null;
  actions?: ReactNode;
  /** Shown above the list when `journeys` come from the cache. */
  cacheNotice?: ReactNode;
  onChangeSearch(): void;
  onResetOptions(): void;
  onRetry(): void;
  onBack(): void;
}

export function JourneyResultsView({
  search: { from, to, time = { type: 'now' } },
  options,
  journeys,
  errorCode,
  actions,
  cacheNotice,
  onChangeSearch,
  onResetOptions,
  onRetry,
  onBack,
  ...listProps
}: JourneyResultsViewProps) {
  const { t } = useTranslation();
  const { modes } = useRegion();
  const timeLabel = useTimeSelectionLabels(time, listProps.nowMs).long;
  const optionLabels = [
    ...describeExcludedModes(t, options, modes),
    ...describeRoutingOptions(t, options),
  ];
  const isLocationDenied = errorCode === LOCATION_DENIED;
  const hasOptions = optionLabels.length > 0;
  const optionsHintKey = options.isStepFree
    ? 'results.emptyStepFreeHint'
    : 'results.emptyWithOptionsHint';
  const searchTimeMs = time.type === 'now' ? listProps.nowMs : time.timeMs;
  const isLatestJourneyBest = time.type === 'arrive' || time.type === 'last';
  const names = { from: getEndpointName(t, from), to: getEndpointName(t, to) };

  return (
    <Screen
      title={t('results.title')}
      onBack={onBack}
      actions={actions}
      startsAtEnd={
        isLatestJourneyBest && journeys !== undefined && errorCode === null
      }
      header={
        <View>
          <Text
            role="heading"
            aria-label={t('results.spokenRoute', names)}
            weight="bold"
          >
            {names.from} → {names.to}
          </Text>
          <Text size="caption" color="textSecondary">
            {joinLabels([timeLabel, ...optionLabels], ' · ')}
          </Text>
          <TimeZoneNote timeMs={searchTimeMs} />
        </View>
      }
    >
      {isLocationDenied && <LocationBanner />}
      {!journeys && isLocationDenied && (
        <Button
          label={t('results.changeSearch')}
          variant="tinted"
          onPress={onChangeSearch}
        />
      )}
      {!journeys && !isLocationDenied && (
        <PendingState errorCode={errorCode} onRetry={onRetry} />
      )}
      {journeys && cacheNotice}
      {journeys?.length === 0 && (
        <EmptyState
          icon={RouteOff}
          title={t('results.empty')}
          message={t(hasOptions ? optionsHintKey : 'results.emptyHint')}
          action={
            hasOptions
              ? { label: t('results.resetOptions'), onPress: onResetOptions }
              : { label: t('results.changeSearch'), onPress: onChangeSearch }
          }
        />
      )}
      {journeys && journeys.length > 0 && (
        <JourneyList
          {...listProps}
          journeys={journeys}
          searchTimeMs={searchTimeMs}
          isStepFree={options.isStepFree}
        />
      )}
    </Screen>
  );
}
