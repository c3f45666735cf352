import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { JourneyEndpoint } from '../utils/journeyEndpoint';
import type { TimeSelection } from '../utils/timeSelection';

/** The first screen of each tab. */
export type TabRootParamList = {
  Planner: { from?: JourneyEndpoint; to?: JourneyEndpoint } | undefined;
  Departures: { stopId?: string } | undefined;
  Map: undefined;
  Shop: undefined;
  Tickets: undefined;
};

/** Screens that any screen can push. */
export type SharedParamList = {
  /** The chosen place becomes `from` or `to` of `Planner`, or `stopId` of `Departures`. */
  PlaceSearch: { target: 'from' | 'to' | 'stop' };
  JourneyResults: {
    from: JourneyEndpoint;
    to: JourneyEndpoint;
    time?: TimeSelection;
  };
  /** `from` and `to` name the endpoints, which the journey only has as coordinates. */
  JourneyDetail: {
    journeyId: string;
    from?: JourneyEndpoint;
    to?: JourneyEndpoint;
  };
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
