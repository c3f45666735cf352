import { FavoritesStrip } from '../../../components/common/favorites/FavoritesStrip';
import { MainActions } from '../../../components/common/MainActions';
import { ValidTicketCard } from '../../../components/common/ValidTicketCard';
import { useLocationPermission } from '../../../hooks/useLocationPermission';
import type { ScreenProps } from '../../../navigation/types';
import { TrackedJourneyCard } from '../components/TrackedJourneyCard';
import { useSearchForm } from '../hooks/useSearchForm';
import { PlannerView } from './PlannerScreen.view';

export function PlannerScreen({ route }: ScreenProps<'Planner'>) {
  return (
    <PlannerView
      form={useSearchForm(route.params)}
      isLocationDenied={useLocationPermission().status === 'denied'}
      favorites={<FavoritesStrip />}
      actions={<MainActions />}
      statusCards={
        <>
          <ValidTicketCard />
          <TrackedJourneyCard />
        </>
      }
    />
  );
}
