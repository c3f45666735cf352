import type { Place } from '@taktline/core';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../../components/modals';
import { useAppServices } from '../../../hooks/useAppServices';
import { useLocationPermission } from '../../../hooks/useLocationPermission';
import { usePermissionToast } from '../../../hooks/usePermissionToast';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { addRecentPlace } from '../../../store/recentPlacesStore';
import {
  createStopPlace,
  CURRENT_LOCATION,
} from '../../../utils/journeyEndpoint';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { PlaceSearchView } from './PlaceSearchScreen.view';

export function PlaceSearchScreen({
  navigation,
  route,
}: ScreenProps<'PlaceSearch'>) {
  const { target } = route.params;
  const { t } = useTranslation();
  const showPermissionToast = usePermissionToast();
  const { stores } = useAppServices();
  const { requestPermission } = useLocationPermission();
  const recentPlaces = useStore(stores.recentPlaces, state => state.places);
  const favoriteStations = useStore(stores.favorites, state => state.stations);

  const selectPlace = useCallback(
    (place: Place) => {
      void stores.recentPlaces.updateState(({ places }) => ({
        places: addRecentPlace(places, place),
      }));
      if (target === 'stop') {
        openTab(navigation, 'Departures', { stopId: place.id });
      } else {
        openTab(navigation, 'Planner', { [target]: place });
      }
    },
    [navigation, stores, target],
  );
  const { text, search, changeText, submitText, refetch } = usePlaceSearch(
    target === 'stop' ? 'stop' : undefined,
    selectPlace,
  );

  async function selectCurrentLocation() {
    if ((await requestPermission()) === 'granted') {
      openTab(navigation, 'Planner', { [target]: CURRENT_LOCATION });
    } else {
      showPermissionToast(t('common.locationOff'));
    }
  }

  function clearRecentPlaces() {
    const setPlaces = (places: Place[]) =>
      stores.recentPlaces.updateState(() => ({ places }));
    void setPlaces([]);
    showToast(t('placeSearch.recentsCleared'), {
      label: t('common.undo'),
      onPress: () => setPlaces(recentPlaces),
    });
  }

  return (
    <PlaceSearchView
      target={target}
      text={text}
      search={search}
      suggestionSections={[
        {
          title: t('favorites.title'),
          icon: Star,
          places: favoriteStations.map(({ stopId, stopName, lat, lon }) =>
            createStopPlace({ id: stopId, name: stopName, lat, lon }),
          ),
          labels: favoriteStations.map(station => station.label),
        },
        {
          title: t('placeSearch.recents'),
          icon: Clock,
          places: recentPlaces.filter(
            place => target !== 'stop' || place.type === 'stop',
          ),
          action: {
            label: t('placeSearch.clearRecents'),
            onPress: clearRecentPlaces,
          },
        },
      ]}
      onChangeText={changeText}
      onSubmit={submitText}
      onSelectPlace={selectPlace}
      onSelectCurrentLocation={selectCurrentLocation}
      onRetry={refetch}
      onBack={navigation.goBack}
    />
  );
}
