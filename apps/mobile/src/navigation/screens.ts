import Route from 'lucide-react-native/icons/route';
import { JourneyDetailScreen } from '../features/planner/screens/JourneyDetailScreen';
import { JourneyResultsScreen } from '../features/planner/screens/JourneyResultsScreen';
import { PlaceSearchScreen } from '../features/planner/screens/PlaceSearchScreen';
import { PlannerScreen } from '../features/planner/screens/PlannerScreen';
import { SearchLinkScreen } from '../features/planner/screens/SearchLinkScreen';
import type { SharedScreens, TabRootScreens } from './screenDefinitions';

/** In the order of the tab bar: Planner, Departures, Map, Shop, Tickets. */
export const TAB_ROOT_SCREENS: TabRootScreens = {
  Planner: { component: PlannerScreen, icon: Route },
};

export const SHARED_SCREENS: SharedScreens = {
  JourneyDetail: { component: JourneyDetailScreen },
  JourneyResults: { component: JourneyResultsScreen, keepsTabBar: true },
  PlaceSearch: { component: PlaceSearchScreen },
  SearchLink: { component: SearchLinkScreen },
};
