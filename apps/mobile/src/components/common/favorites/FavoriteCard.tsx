import { useQuery } from '@tanstack/react-query';
import { getDeparturesQuery } from '../../../api/stopQueries';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDataStatus } from '../../../hooks/useDataStatus';
import {
  useJourneys,
  useJourneySearchQuery,
} from '../../../hooks/useJourneySearch';
import { useOpenFavorite } from '../../../hooks/useOpenFavorite';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';
import { useServedLinesUpdate } from '../../../hooks/useServedLinesUpdate';
import { useServerTime } from '../../../hooks/useServerTime';
import type {
  Favorite,
  FavoriteJourney,
  FavoriteStation,
} from '../../../store/favoritesStore';
import {
  findJourneyDeparture,
  findStationDeparture,
} from '../../../utils/nextDeparture';
import {
  listStationLines,
  mergeJourneyLines,
} from '../../../utils/servedLines';
import { FavoriteCardView } from './FavoriteCard.view';

interface CardProps<Item> {
  favorite: Item;
  nowMs: number;
  onPress(): void;
}

function FavoriteJourneyCard(props: CardProps<FavoriteJourney>) {
  const { favorite, nowMs } = props;
  const query = useJourneys(
    useJourneySearchQuery({ from: favorite.fromPlace, to: favorite.toPlace }),
  );
  useServedLinesUpdate(favorite, query.data, mergeJourneyLines);
  return (
    <FavoriteCardView
      {...props}
      departure={query.data && findJourneyDeparture(query.data, nowMs)}
      status={useDataStatus(query)}
    />
  );
}

function FavoriteStationCard(props: CardProps<FavoriteStation>) {
  const { favorite, nowMs } = props;
  const query = useQuery({
    ...getDeparturesQuery(useAppServices(), favorite.stopId),
    ...useRefreshWhileFocused(),
  });
  useServedLinesUpdate(favorite, query.data?.lines, (_knownLines, lines) =>
    listStationLines(favorite.stopId, lines),
  );
  return (
    <FavoriteCardView
      {...props}
      departure={query.data && findStationDeparture(query.data, nowMs)}
      status={useDataStatus(query)}
    />
  );
}

export function FavoriteCard({ favorite }: { favorite: Favorite }) {
  const openFavorite = useOpenFavorite();
  const cardProps = {
    nowMs: useServerTime(),
    onPress: () => openFavorite(favorite),
  };
  return favorite.kind === 'journeys' ? (
    <FavoriteJourneyCard {...cardProps} favorite={favorite} />
  ) : (
    <FavoriteStationCard {...cardProps} favorite={favorite} />
  );
}
