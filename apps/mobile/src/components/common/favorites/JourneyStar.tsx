import { formatInstant, type Journey } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../../hooks/useAppServices';
import { useFavorites } from '../../../hooks/useFavorites';
import { useServedLinesUpdate } from '../../../hooks/useServedLinesUpdate';
import { findFavoriteJourney } from '../../../store/favoriteActions';
import { createUuid } from '../../../utils/createUuid';
import type { JourneyEndpoint } from '../../../utils/journeyEndpoint';
import { mergeJourneyLines } from '../../../utils/servedLines';
import { showToast } from '../../modals';
import { FavoriteStar } from './FavoriteStar';

interface JourneyStarProps {
  from: JourneyEndpoint;
  to: JourneyEndpoint;
  /** The journeys on screen, whose lines decide which alerts concern the favorite. */
  journeys: Journey[] | undefined;
}

export function JourneyStar({ from, to, journeys }: JourneyStarProps) {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { favorites, addFavorite, deleteFavorite } = useFavorites();
  const favorite = findFavoriteJourney(favorites, from, to);
  useServedLinesUpdate(favorite, journeys, mergeJourneyLines);

  function saveFavorite() {
    if (favorite) {
      showToast(t('favorites.journeys.duplicate'), {
        label: t('favorites.delete'),
        onPress: () => deleteFavorite(favorite),
      });
      return;
    }
    addFavorite({
      kind: 'journeys',
      id: createUuid(),
      label: '',
      fromPlace: from,
      toPlace: to,
      sortIndex: favorites.journeys.length,
      createdAt: formatInstant(clock.getTimeMs()),
      servedLines: mergeJourneyLines([], journeys ?? []),
    });
  }

  return (
    <FavoriteStar
      isFavorite={Boolean(favorite)}
      label={t(favorite ? 'favorites.saved' : 'favorites.add')}
      onPress={saveFavorite}
    />
  );
}
