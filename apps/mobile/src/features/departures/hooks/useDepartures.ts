import type { DeparturesResponse } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { getDeparturesQuery } from '../../../api/stopQueries';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';

/** Undefined when the line is not among the 20 departures, which does not mean that it has none. */
function selectLine(
  response: DeparturesResponse | undefined,
  lineId: string | null,
) {
  const departures =
    response?.departures.filter(departure => departure.lineId === lineId) ?? [];
  return response && departures.length > 0
    ? { ...response, departures }
    : undefined;
}

/** A line's departures start from those of all lines, so the filter responds at once and works offline. */
export function useDepartures(stopId: string, lineId: string | null) {
  const services = useAppServices();
  const allLinesState = services.queryClient.getQueryState(
    getDeparturesQuery(services, stopId).queryKey,
  );
  const query = useQuery({
    ...getDeparturesQuery(services, stopId, lineId),
    ...useRefreshWhileFocused(),
    ...(lineId !== null && {
      initialData: () => selectLine(allLinesState?.data, lineId),
      initialDataUpdatedAt: allLinesState?.dataUpdatedAt,
      staleTime: 0,
    }),
  });
  return { query, lines: (query.data ?? allLinesState?.data)?.lines };
}
