import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../hooks/useAlerts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../ui';
import { AccountButton } from './AccountButton';

/** The top-bar actions of a tab's first screen: Favorites, Disruptions, Account. */
export const MainActions = memo(function MainActionsContent() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const alertCount =
    useAlerts().data?.filter(alert => alert.status === 'current').length ?? 0;
  return (
    <>
      <IconButton
        icon={Star}
        label={t('favorites.title')}
        onPress={() => navigation.navigate('Favorites')}
      />
      <IconButton
        icon={TriangleAlert}
        label={
          alertCount > 0
            ? t('disruptions.titleWithCount', { count: alertCount })
            : t('disruptions.title')
        }
        count={alertCount}
        onPress={() => navigation.navigate('Disruptions')}
      />
      <AccountButton />
    </>
  );
});
