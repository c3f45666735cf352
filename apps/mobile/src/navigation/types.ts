import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { TripReference } from '../api/createTransitApi';
import type { FareTrip, OrderRequest } from '@taktline/core';
import type { JourneyEndpoints, JourneySearch } from '../utils/journeySearch';

/** The first screen of each tab. */
export type TabRootParamList = {
  Planner: Partial<JourneyEndpoints> | undefined;
  Departures: { stopId?: string } | undefined;
  Map: undefined;
  Shop: { productId?: string } | undefined;
  Tickets: undefined;
};

/** Screens that any screen can push. */
export type SharedParamList = {
  /** The chosen place becomes `from` or `to` of `Planner`, or `stopId` of `Departures`. */
  PlaceSearch: { target: 'from' | 'to' | 'stop' };
  JourneyResults: JourneySearch;
  /** The journey has only the coordinates of an address; the other parameters supply its name. */
  JourneyDetail: Partial<JourneyEndpoints> & {
    journeyId: string;
    fromName?: string;
    toName?: string;
  };
  SearchLink: { from?: string; to?: string };
  Trip: TripReference & { toStopId?: string };
  StopDepartures: { stopId: string };
  /** `alertIds` limits the list. */
  Disruptions: { alertIds?: string[] } | undefined;
  AlertDetail: { alertId: string };
  Favorites: undefined;
  JourneyMap: { journeyId: string; fromName: string; toName: string };
  TripMap: TripReference;
  NetworkMap: undefined;
  /** The optional ids mark the platforms of a transfer. */
  StationPlan: {
    stopId: string;
    arrivalStopId?: string;
    departureStopId?: string;
  };
  JourneyShop: { trip: FareTrip; hasKnownZones: boolean };
  CheapestTickets: { trip: FareTrip };
  Cart: { resumesCheckout: boolean } | undefined;
  Payment: { orderId: string; approvalUrl: string };
  /** `request` is what the rider tried to buy; `orderId` can be an earlier order that blocked it. */
  PurchaseResult: { orderId: string; request?: OrderRequest };
  Ticket: { ticketId: string };
  Account: undefined;
  SignIn: { resumesCheckout: boolean } | undefined;
  Profile: undefined;
  OrderHistory: undefined;
  Settings: undefined;
};

export type TabRootName = keyof TabRootParamList;
export type ScreenParamList = TabRootParamList & SharedParamList;
export type ScreenName = keyof ScreenParamList;

export type TabParamList = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<ScreenParamList> | undefined
>;

export type StackParamList = ScreenParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<StackParamList>;
