import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/modals';
import {
  getRejectionReason,
  insertFavorite,
  MAX_FAVORITE_COUNT,
  removeFavorite,
} from '../store/favoriteActions';
import type { Favorite } from '../store/favoritesStore';
import { getFavoriteName } from '../utils/favorites';
import { useAppServices } from './useAppServices';

/** The favorites, and the actions that report their outcome in a toast. */
export function useFavorites() {
  const { t } = useTranslation();
  const store = useAppServices().stores.favorites;

  function addFavorite(favorite: Favorite) {
    const reason = getRejectionReason(store.getState(), favorite);
    if (reason) {
      showToast(
        t(`favorites.${favorite.kind}.${reason}`, {
          limit: MAX_FAVORITE_COUNT,
        }),
      );
    } else {
      showToast(t('favorites.added'));
      void store.updateState(state => insertFavorite(state, favorite));
    }
  }

  function deleteFavorite(favorite: Favorite) {
    showToast(t('favorites.removed', { name: getFavoriteName(t, favorite) }), {
      label: t('common.undo'),
      onPress: () => addFavorite(favorite),
    });
    void store.updateState(state => removeFavorite(state, favorite));
  }

  return { favorites: useStore(store), addFavorite, deleteFavorite };
}
