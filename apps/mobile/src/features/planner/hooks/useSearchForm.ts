import { useState } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../../hooks/useAppServices';
import { useLocationPermission } from '../../../hooks/useLocationPermission';
import { useRegion } from '../../../hooks/useRegion';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  CURRENT_LOCATION,
  type JourneyEndpoint,
} from '../../../utils/journeyEndpoint';
import type { JourneyEndpoints } from '../../../utils/journeySearch';
import type { EndpointField } from '../components/EndpointFields';
import type { SearchFormProps } from '../components/SearchForm';
import {
  DEPART_NOW,
  expireTimeInput,
  resolveTimeInput,
} from '../utils/timeInput';

/** A missing field takes its default; null is an empty field. */
type EndpointInputs = Partial<Record<EndpointField, JourneyEndpoint | null>>;

/** Each new `selectedEndpoints` object is merged into the form. */
export function useSearchForm(
  selectedEndpoints: Partial<JourneyEndpoints> | undefined,
): SearchFormProps {
  const { stores } = useAppServices();
  const navigation = useAppNavigation();
  const { timeZone } = useRegion();
  const nowMs = useServerTime();
  const permission = useLocationPermission();
  const [inputs, setInputs] = useState<EndpointInputs>({
    ...selectedEndpoints,
  });
  const [mergedEndpoints, setMergedEndpoints] = useState(selectedEndpoints);
  const [timeChange, setTimeChange] = useState({
    input: DEPART_NOW,
    changedAtMs: nowMs,
  });
  const timeInput = expireTimeInput(
    timeChange.input,
    timeChange.changedAtMs,
    nowMs,
  );

  if (selectedEndpoints !== mergedEndpoints) {
    setMergedEndpoints(selectedEndpoints);
    setInputs({ ...inputs, ...selectedEndpoints });
  }

  const canStartAtCurrentLocation =
    inputs.from === undefined && inputs.to?.type !== 'currentLocation';
  const from =
    canStartAtCurrentLocation && permission.status === 'granted'
      ? CURRENT_LOCATION
      : (inputs.from ?? null);
  const to = inputs.to ?? null;
  const editEndpoint = (target: EndpointField) =>
    navigation.navigate('PlaceSearch', { target });

  async function requestCurrentLocation() {
    const canRequest =
      canStartAtCurrentLocation && permission.status === 'undetermined';
    return canRequest && (await permission.requestPermission()) === 'granted'
      ? CURRENT_LOCATION
      : null;
  }

  async function submitSearch() {
    if (!to) {
      editEndpoint('to');
      return;
    }
    const origin = from ?? (await requestCurrentLocation());
    if (origin) {
      navigation.navigate('JourneyResults', {
        from: origin,
        to,
        time: resolveTimeInput(timeInput, nowMs, timeZone),
      });
    } else {
      editEndpoint('from');
    }
  }

  return {
    from,
    to,
    timeInput,
    nowMs,
    options: useStore(stores.routingOptions),
    onEditEndpoint: editEndpoint,
    onSwapEndpoints: () => setInputs({ from: to, to: from }),
    onChangeTimeInput: input => setTimeChange({ input, changedAtMs: nowMs }),
    onChangeOptions: changedOptions =>
      stores.routingOptions.updateState(() => changedOptions),
    onSearch: submitSearch,
  };
}
