import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import { DeparturesScreen } from '../features/departures/screens/DeparturesScreen';
import { StopDeparturesScreen } from '../features/departures/screens/StopDeparturesScreen';
import { TripScreen } from '../features/departures/screens/TripScreen';
import { AlertDetailScreen } from '../features/disruptions/screens/AlertDetailScreen';
import { DisruptionsScreen } from '../features/disruptions/screens/DisruptionsScreen';
import { FavoritesScreen } from '../features/favorites/screens/FavoritesScreen';
import { JourneyDetailScreen } from '../features/planner/screens/JourneyDetailScreen';
import { JourneyResultsScreen } from '../features/planner/screens/JourneyResultsScreen';
import { PlaceSearchScreen } from '../features/planner/screens/PlaceSearchScreen';
import { PlannerScreen } from '../features/planner/screens/PlannerScreen';
import { SearchLinkScreen } from '../features/planner/screens/SearchLinkScreen';
import type { SharedScreens, TabRootScreens } from './screenDefinitions';

/** In the order of the tab bar: Planner, Departures, Map, Shop, Tickets. */
export const TAB_ROOT_SCREENS: TabRootScreens = {
  Planner: { component: PlannerScreen, icon: Route },
  Departures: { component: DeparturesScreen, icon: Clock },
};

export const SHARED_SCREENS: SharedScreens = {
  AlertDetail: { component: AlertDetailScreen },
  Disruptions: { component: DisruptionsScreen },
  Favorites: { component: FavoritesScreen },
  JourneyDetail: { component: JourneyDetailScreen },
  JourneyResults: { component: JourneyResultsScreen, keepsTabBar: true },
  PlaceSearch: { component: PlaceSearchScreen },
  SearchLink: { component: SearchLinkScreen },
  StopDepartures: { component: StopDeparturesScreen, keepsTabBar: true },
  Trip: { component: TripScreen, keepsTabBar: true },
};
