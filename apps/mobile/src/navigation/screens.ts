import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import { AccountScreen } from '../features/account/screens/AccountScreen';
import { OrderHistoryScreen } from '../features/account/screens/OrderHistoryScreen';
import { ProfileScreen } from '../features/account/screens/ProfileScreen';
import { SettingsScreen } from '../features/account/screens/SettingsScreen';
import { SignInScreen } from '../features/account/screens/SignInScreen';
import { DeparturesScreen } from '../features/departures/screens/DeparturesScreen';
import { StopDeparturesScreen } from '../features/departures/screens/StopDeparturesScreen';
import { TripScreen } from '../features/departures/screens/TripScreen';
import { AlertDetailScreen } from '../features/disruptions/screens/AlertDetailScreen';
import { DisruptionsScreen } from '../features/disruptions/screens/DisruptionsScreen';
import { FavoritesScreen } from '../features/favorites/screens/FavoritesScreen';
import { JourneyMapScreen } from '../features/map/screens/JourneyMapScreen';
import { MapScreen } from '../features/map/screens/MapScreen';
import { NetworkMapScreen } from '../features/map/screens/NetworkMapScreen';
import { StationPlanScreen } from '../features/map/screens/StationPlanScreen';
import { TripMapScreen } from '../features/map/screens/TripMapScreen';
import { JourneyDetailScreen } from '../features/planner/screens/JourneyDetailScreen';
import { JourneyResultsScreen } from '../features/planner/screens/JourneyResultsScreen';
import { PlaceSearchScreen } from '../features/planner/screens/PlaceSearchScreen';
import { PlannerScreen } from '../features/planner/screens/PlannerScreen';
import { SearchLinkScreen } from '../features/planner/screens/SearchLinkScreen';
import { CartScreen } from '../features/shop/screens/CartScreen';
import { CheapestTicketsScreen } from '../features/shop/screens/CheapestTicketsScreen';
import { JourneyShopScreen } from '../features/shop/screens/JourneyShopScreen';
import { PaymentScreen } from '../features/shop/screens/PaymentScreen';
import { PurchaseResultScreen } from '../features/shop/screens/PurchaseResultScreen';
import { ShopScreen } from '../features/shop/screens/ShopScreen';
import { TicketScreen } from '../features/tickets/screens/TicketScreen';
import { TicketsScreen } from '../features/tickets/screens/TicketsScreen';
import type { SharedScreens, TabRootScreens } from './screenDefinitions';

/** In the order of the tab bar. */
export const TAB_ROOT_SCREENS: TabRootScreens = {
  Planner: { component: PlannerScreen, icon: Route },
  Departures: { component: DeparturesScreen, icon: Clock },
  Map: { component: MapScreen, icon: MapIcon },
  Shop: { component: ShopScreen, icon: ShoppingBag },
  Tickets: { component: TicketsScreen, icon: Ticket },
};

export const SHARED_SCREENS: SharedScreens = {
  Account: { component: AccountScreen },
  AlertDetail: { component: AlertDetailScreen },
  Cart: { component: CartScreen },
  CheapestTickets: { component: CheapestTicketsScreen },
  Disruptions: { component: DisruptionsScreen },
  Favorites: { component: FavoritesScreen },
  JourneyDetail: { component: JourneyDetailScreen },
  JourneyMap: { component: JourneyMapScreen },
  JourneyResults: { component: JourneyResultsScreen, keepsTabBar: true },
  JourneyShop: { component: JourneyShopScreen },
  OrderHistory: { component: OrderHistoryScreen },
  Payment: { component: PaymentScreen },
  NetworkMap: { component: NetworkMapScreen },
  PlaceSearch: { component: PlaceSearchScreen },
  Profile: { component: ProfileScreen },
  PurchaseResult: { component: PurchaseResultScreen },
  SearchLink: { component: SearchLinkScreen },
  Settings: { component: SettingsScreen },
  SignIn: { component: SignInScreen },
  StationPlan: { component: StationPlanScreen },
  StopDepartures: { component: StopDeparturesScreen, keepsTabBar: true },
  Ticket: { component: TicketScreen },
  Trip: { component: TripScreen, keepsTabBar: true },
  TripMap: { component: TripMapScreen },
};
