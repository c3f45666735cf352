import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `timelineJson` is a serialized `WidgetEntry[]`. */
  setWidgetTimeline(timelineJson: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetTimeline');
