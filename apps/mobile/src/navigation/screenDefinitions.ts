import type { ComponentType } from 'react';
import type { IconComponent } from '../components/ui';
import type {
  ScreenName,
  ScreenProps,
  SharedParamList,
  TabRootName,
} from './types';

interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
}

export type TabRootScreens = {
  [Name in TabRootName]: ScreenDefinition<Name> & { icon: IconComponent };
};

export type SharedScreens = {
  [Name in keyof SharedParamList]: ScreenDefinition<Name> & {
    /** Keeps the tab bar visible when the screen is pushed from one that shows it. */
    keepsTabBar?: boolean;
  };
};
