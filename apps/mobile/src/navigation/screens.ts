import Route from 'lucide-react-native/icons/route';
import { PlannerScreen } from '../features/planner/screens/PlannerScreen';
import type { SharedScreens, TabRootScreens } from './screenDefinitions';

/** In the order of the tab bar: Planner, Departures, Map, Shop, Tickets. */
export const TAB_ROOT_SCREENS: TabRootScreens = {
  Planner: { component: PlannerScreen, icon: Route },
};

export const SHARED_SCREENS: SharedScreens = {};
