import { Screen, Skeleton } from '../../../components/ui';
import { MainActions } from '../../../components/common/MainActions';

export function PlannerScreen() {
  return (
    <Screen title="Taktline" titleColor="primary" actions={<MainActions />}>
      <Skeleton />
    </Screen>
  );
}
