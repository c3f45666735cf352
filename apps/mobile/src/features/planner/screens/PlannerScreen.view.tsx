import type { ReactNode } from 'react';
import { LocationBanner } from '../../../components/common/LocationBanner';
import { Screen } from '../../../components/ui';
import { SearchForm, type SearchFormProps } from '../components/SearchForm';

interface PlannerViewProps {
  form: SearchFormProps;
  isLocationDenied: boolean;
  actions?: ReactNode;
  /** Shown above the form: the valid ticket and the tracked journey. */
  statusCards?: ReactNode;
  /** Shown below the form: the favorites and their alerts. */
  favorites?: ReactNode;
}

export function PlannerView({
  form,
  isLocationDenied,
  actions,
  statusCards,
  favorites,
}: PlannerViewProps) {
  return (
    <Screen title="Taktline" titleColor="primary" actions={actions}>
      {statusCards}
      <SearchForm {...form} />
      {isLocationDenied && <LocationBanner />}
      {favorites}
    </Screen>
  );
}
