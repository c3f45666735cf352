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
  FavoriteConnection,
  FavoriteStation,
} from '../../../store/favoritesStore';
import {
  findConnectionDeparture,
  findStationDeparture,
} from '../../../utils/nextDeparture';
import {
  listStationLines,
  mergeConnectionLines,
} from '../../../utils/servedLines';
import { FavoriteCardView } from './FavoriteCard.view';

interface CardProps<Item> {
  favorite: Item;
  nowMs: number;
  onPress(): void;
}

function ConnectionCard(props: CardProps<FavoriteConnection>) {
  const { favorite, nowMs } = props;
  const query = useJourneys(
    useJourneySearchQuery({ from: favorite.fromPlace, to: favorite.toPlace }),
  );
  useServedLinesUpdate(favorite, query.data, mergeConnectionLines);
  return (
    <FavoriteCardView
      {...props}
      departure={query.data && findConnectionDeparture(query.data, nowMs)}
      status={useDataStatus(query)}
    />
  );
}

function StationCard(props: CardProps<FavoriteStation>) {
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
  return favorite.kind === 'connections' ? (
    <ConnectionCard {...cardProps} favorite={favorite} />
  ) : (
    <StationCard {...cardProps} favorite={favorite} />
  );
}
