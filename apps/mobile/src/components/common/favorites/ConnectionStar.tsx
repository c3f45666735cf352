import { formatInstant, type Journey } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../../hooks/useAppServices';
import { useFavorites } from '../../../hooks/useFavorites';
import { useServedLinesUpdate } from '../../../hooks/useServedLinesUpdate';
import { findFavoriteConnection } from '../../../store/favoriteActions';
import { createUuid } from '../../../utils/createUuid';
import type { JourneyEndpoint } from '../../../utils/journeyEndpoint';
import { mergeConnectionLines } from '../../../utils/servedLines';
import { showToast } from '../../modals';
import { FavoriteStar } from './FavoriteStar';

interface ConnectionStarProps {
  from: JourneyEndpoint;
  to: JourneyEndpoint;
  /** The journeys on screen, whose lines decide which alerts concern the favorite. */
  journeys: Journey[] | undefined;
}

export function ConnectionStar({ from, to, journeys }: ConnectionStarProps) {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { favorites, addFavorite, deleteFavorite } = useFavorites();
  const favorite = findFavoriteConnection(favorites, from, to);
  useServedLinesUpdate(favorite, journeys, mergeConnectionLines);

  function starConnection() {
    if (favorite) {
      showToast(t('favorites.connections.duplicate'), {
        label: t('favorites.delete'),
        onPress: () => deleteFavorite(favorite),
      });
      return;
    }
    addFavorite({
      kind: 'connections',
      id: createUuid(),
      label: '',
      fromPlace: from,
      toPlace: to,
      sortIndex: favorites.connections.length,
      createdAt: formatInstant(clock.getTimeMs()),
      servedLines: mergeConnectionLines([], journeys ?? []),
    });
  }

  return (
    <FavoriteStar
      isFavorite={Boolean(favorite)}
      label={t(favorite ? 'favorites.saved' : 'favorites.add')}
      onPress={starConnection}
    />
  );
}
