import { openTab } from '../navigation/openTab';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { Favorite } from '../store/favoritesStore';

export function useOpenFavorite() {
  const navigation = useAppNavigation();
  return (favorite: Favorite) =>
    favorite.kind === 'stations'
      ? openTab(navigation, 'Departures', { stopId: favorite.stopId })
      : navigation.navigate('JourneyResults', {
          from: favorite.fromPlace,
          to: favorite.toPlace,
        });
}
