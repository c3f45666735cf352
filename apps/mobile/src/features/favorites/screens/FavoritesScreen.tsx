import { useState } from 'react';
import { useAlertNotificationSetting } from '../../../hooks/useAlertNotificationSetting';
import { useAppServices } from '../../../hooks/useAppServices';
import { useFavorites } from '../../../hooks/useFavorites';
import { useOpenFavorite } from '../../../hooks/useOpenFavorite';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { moveFavorite, updateFavorite } from '../../../store/favoriteActions';
import type { FavoriteKind } from '../../../store/favoritesStore';
import { FavoritesView } from './FavoritesScreen.view';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const { updateState } = useAppServices().stores.favorites;
  const { favorites, deleteFavorite } = useFavorites();
  const notificationSetting = useAlertNotificationSetting();
  const hasOnlyStations =
    favorites.journeys.length === 0 && favorites.stations.length > 0;
  const [kind, setKind] = useState<FavoriteKind>(
    hasOnlyStations ? 'stations' : 'journeys',
  );

  return (
    <FavoritesView
      kind={kind}
      favorites={favorites[kind]}
      isNotifying={notificationSetting.isEnabled}
      onChangeKind={setKind}
      onChangeNotifying={notificationSetting.setEnabled}
      onBrowse={() =>
        openTab(navigation, kind === 'stations' ? 'Departures' : 'Planner')
      }
      onOpen={useOpenFavorite()}
      onRename={(favorite, label) =>
        updateState(state => updateFavorite(state, favorite, { label }))
      }
      onMove={(fromIndex, toIndex) =>
        updateState(state => moveFavorite(state, kind, fromIndex, toIndex))
      }
      onDelete={deleteFavorite}
      onBack={navigation.goBack}
    />
  );
}
