import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { version } from '../../../../package.json';
import { showToast } from '../../../components/modals';
import { useAlertNotificationSetting } from '../../../hooks/useAlertNotificationSetting';
import { useAppServices } from '../../../hooks/useAppServices';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useTicketNotificationSetting } from '../../../hooks/useTicketNotificationSetting';
import type { ScreenProps } from '../../../navigation/types';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { queryPersistence, stores } = useAppServices();
  const appearance = useStore(stores.settings);
  const alertNotifications = useAlertNotificationSetting();
  const ticketNotifications = useTicketNotificationSetting();
  const openUrl = useOpenUrl();

  async function clearHistory() {
    await queryPersistence.clearSearches();
    if (await stores.recentPlaces.updateState(() => ({ places: [] }))) {
      showToast(t('settings.historyCleared'));
    }
  }

  return (
    <SettingsView
      appearance={appearance}
      alertNotifications={alertNotifications}
      ticketNotifications={ticketNotifications}
      version={version}
      onBack={navigation.goBack}
      onChangeAppearance={changes => stores.settings.updateState(() => changes)}
      onClearHistory={clearHistory}
      onOpenUrl={openUrl}
    />
  );
}
