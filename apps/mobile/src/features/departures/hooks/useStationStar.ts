import type { Line, Stop } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import type { FavoriteStarProps } from '../../../components/common/favorites/FavoriteStar';
import { useFavorites } from '../../../hooks/useFavorites';
import { useServedLinesUpdate } from '../../../hooks/useServedLinesUpdate';
import { findFavoriteStation } from '../../../store/favoriteActions';
import { createUuid } from '../../../utils/createUuid';
import { listStationLines } from '../../../utils/servedLines';

export function useStationStar(
  stop: Stop,
  lines: Line[] | undefined,
): FavoriteStarProps {
  const { t } = useTranslation();
  const { favorites, addFavorite, deleteFavorite } = useFavorites();
  const favorite = findFavoriteStation(favorites, stop.id);
  useServedLinesUpdate(favorite, lines, (_knownLines, newLines) =>
    listStationLines(stop.id, newLines),
  );

  if (favorite) {
    return {
      isFavorite: true,
      label: t('favorites.remove'),
      onPress: () => deleteFavorite(favorite),
    };
  }
  return {
    isFavorite: false,
    label: t('favorites.add'),
    onPress: () =>
      addFavorite({
        kind: 'stations',
        id: createUuid(),
        label: '',
        stopId: stop.id,
        stopName: stop.name,
        lat: stop.lat,
        lon: stop.lon,
        sortIndex: favorites.stations.length,
        servedLines: listStationLines(stop.id, lines ?? []),
      }),
  };
}
