import type { Stop } from '@taktline/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationBanner } from '../../../components/common/LocationBanner';
import { PendingState } from '../../../components/common/PendingState';
import {
  EmptyState,
  Icon,
  IconButton,
  Screen,
  Text,
  Touchable,
} from '../../../components/ui';
import { LOCATION_DENIED } from '../../../constants/errorCodes';
import { useStyles } from '../../../theme';
import { NearestStopChips } from '../components/NearestStopChips';
import { createStyles } from './DeparturesScreen.styles';

interface DeparturesViewProps {
  actions?: ReactNode;
  nearestStops: Stop[] | undefined;
  /** Why `nearestStops` is undefined; null while they load. */
  errorCode: string | null;
  isLocationDenied: boolean;
  stopId: string | undefined;
  /** The departures of `stopId`. */
  children: ReactNode;
  onSearchStop(): void;
  onSelectStop(stopId: string): void;
  onShowNearest(): void;
}

export function DeparturesView({
  actions,
  nearestStops,
  errorCode,
  isLocationDenied,
  stopId,
  children,
  onSearchStop,
  onSelectStop,
  onShowNearest,
}: DeparturesViewProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const needsSearch =
    nearestStops !== undefined || errorCode === LOCATION_DENIED;
  const fallback = needsSearch ? (
    <>
      {isLocationDenied && <LocationBanner />}
      <EmptyState
        icon={Signpost}
        title={t('departures.chooseTitle')}
        message={t(
          nearestStops ? 'departures.noStopNearby' : 'departures.chooseHint',
        )}
      />
    </>
  ) : (
    <PendingState errorCode={errorCode} onRetry={onShowNearest} />
  );

  return (
    <Screen title={t('tabs.Departures')} actions={actions}>
      <View style={styles.searchBar}>
        <Touchable onPress={() => onSearchStop()} style={styles.searchButton}>
          <Icon icon={Search} color="textSecondary" />
          <Text color="textSecondary">{t('departures.searchStop')}</Text>
        </Touchable>
        <IconButton
          icon={LocateFixed}
          label={t('departures.showNearest')}
          color="primary"
          onPress={onShowNearest}
        />
      </View>
      {nearestStops && nearestStops.length > 0 && (
        <NearestStopChips
          stops={nearestStops}
          stopId={stopId}
          onSelect={onSelectStop}
        />
      )}
      {stopId === undefined ? fallback : children}
    </Screen>
  );
}
