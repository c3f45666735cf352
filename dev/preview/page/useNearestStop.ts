import type { Stop } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { fetchJson } from '../fetchJson';
import { API_PATH } from '../proxyPaths';
import { usePreview } from './PreviewContext';

export function useNearestStop(): Stop | undefined {
  const { phone, region } = usePreview();
  const { lat, lon } = phone.position ?? region.center;
  return useQuery({
    queryKey: ['stops', lat, lon],
    queryFn: () =>
      fetchJson<{ stops: Stop[] }>(`${API_PATH}/stops?lat=${lat}&lon=${lon}`),
  }).data?.stops[0];
}
