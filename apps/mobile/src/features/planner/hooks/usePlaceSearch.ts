import { MIN_PLACE_QUERY_LENGTH, MINUTE_MS, type Place } from '@taktline/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { roundCoordinates } from '../../../utils/roundCoordinates';

const DEBOUNCE_MS = 120;

/** About one kilometer: enough to rank by distance, and too coarse to identify a home. */
const POSITION_DIGITS = 2;

/** After `submitText`, `onMatch` receives the first result for exactly that text once it has arrived. */
export function usePlaceSearch(
  type: 'stop' | undefined,
  onMatch: (place: Place) => void,
) {
  const { api } = useAppServices();
  const [{ text, isSubmitted }, setInput] = useState({
    text: '',
    isSubmitted: false,
  });
  const position = useCurrentPosition().data;
  const trimmedText = text.trim();
  const [queryText] = useDebounce(trimmedText, DEBOUNCE_MS);
  const coarsePosition =
    position && roundCoordinates(position, POSITION_DIGITS);
  const query = useQuery({
    // The key omits the position, so that a new fix never reorders the visible list.
    queryKey: ['places', queryText, type],
    queryFn: ({ signal }) =>
      api.transit.findPlaces({ q: queryText, type, ...coarsePosition }, signal),
    enabled: queryText.length >= MIN_PLACE_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: 5 * MINUTE_MS,
  });
  const errorCode = getQueryErrorCode(query);
  const places = query.isPlaceholderData && errorCode ? undefined : query.data;
  const isCurrent = queryText === trimmedText && !query.isPlaceholderData;
  const isSettled = errorCode !== null || (isCurrent && places !== undefined);

  const completeSubmission = useEffectEvent(() => {
    setInput({ text, isSubmitted: false });
    if (isCurrent && places?.[0]) {
      onMatch(places[0]);
    }
  });
  useEffect(() => {
    if (isSubmitted && isSettled) {
      completeSubmission();
    }
  }, [isSubmitted, isSettled]);

  return {
    text,
    changeText: (newText: string) =>
      setInput({ text: newText, isSubmitted: false }),
    submitText: () => setInput(input => ({ ...input, isSubmitted: true })),
    search:
      trimmedText.length >= MIN_PLACE_QUERY_LENGTH
        ? { places, errorCode }
        : null,
    refetch: query.refetch,
  };
}
