import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/common/ConfirmedAction';
import {
  Card,
  Divider,
  ListRow,
  Screen,
  SectionHeader,
  SwitchRow,
} from '../../../components/ui';
import { useRegion } from '../../../hooks/useRegion';
import {
  AppearanceCard,
  type AppearanceSettings,
} from '../components/AppearanceCard';
import { OperatorSection } from '../components/OperatorSection';

interface NotificationSetting {
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): void;
}

interface SettingsViewProps {
  appearance: AppearanceSettings;
  alertNotifications: NotificationSetting;
  ticketNotifications: NotificationSetting;
  version: string;
  onBack(): void;
  onChangeAppearance(changes: Partial<AppearanceSettings>): void;
  onClearHistory(): Promise<void>;
  onOpenUrl(url: string): void;
}

export function SettingsView({
  appearance,
  alertNotifications,
  ticketNotifications,
  version,
  ...handlers
}: SettingsViewProps) {
  const { t } = useTranslation();
  const { attributions, operator } = useRegion();
  return (
    <Screen title={t('settings.title')} onBack={handlers.onBack}>
      <AppearanceCard
        settings={appearance}
        onChange={handlers.onChangeAppearance}
      />
      <SectionHeader title={t('settings.notifications')} />
      <Card isList>
        <SwitchRow
          title={t('settings.ticketNotifications')}
          subtitle={t('settings.ticketNotificationsHint')}
          value={ticketNotifications.isEnabled}
          onChange={ticketNotifications.setEnabled}
        />
        <Divider />
        <SwitchRow
          title={t('favorites.notify')}
          subtitle={t('favorites.notifyHint')}
          value={alertNotifications.isEnabled}
          onChange={alertNotifications.setEnabled}
        />
      </Card>
      <SectionHeader title={t('settings.privacy')} />
      <Card isList>
        <ConfirmedAction
          title={t('settings.clearHistoryQuestion')}
          message={t('settings.clearHistoryMessage')}
          confirmLabel={t('settings.clearHistory')}
          isDestructive
          onConfirm={handlers.onClearHistory}
        >
          {onPress => (
            <ListRow
              title={t('settings.clearHistory')}
              subtitle={t('settings.clearHistoryHint')}
              hasChevron
              onPress={onPress}
            />
          )}
        </ConfirmedAction>
      </Card>
      {operator && (
        <OperatorSection operator={operator} onOpenUrl={handlers.onOpenUrl} />
      )}
      <SectionHeader title={t('settings.about')} />
      <Card isList>
        {attributions.length > 0 && (
          <>
            <ListRow
              title={t('settings.attributions')}
              subtitle={attributions.join('\n')}
            />
            <Divider />
          </>
        )}
        <ListRow
          title={t('settings.version')}
          subtitle={`Taktline ${version}`}
        />
      </Card>
    </Screen>
  );
}
