import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SegmentedControl, Text } from '../../../components/ui';
import {
  LANGUAGE_SETTINGS,
  THEME_SETTINGS,
} from '../../../constants/appearance';
import type { Settings } from '../../../store/settingsStore';
import { useStyles } from '../../../theme';
import { createStyles } from './accountCard.styles';

export type AppearanceSettings = Pick<Settings, 'language' | 'theme'>;

interface AppearanceCardProps {
  settings: AppearanceSettings;
  onChange(changes: Partial<AppearanceSettings>): void;
}

export function AppearanceCard({ settings, onChange }: AppearanceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.group}>
        <Text weight="semibold">{t('settings.language')}</Text>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_SETTINGS.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={settings.language}
          onChange={language => onChange({ language })}
        />
      </View>
      <View style={styles.group}>
        <Text weight="semibold">{t('settings.theme')}</Text>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_SETTINGS.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={settings.theme}
          onChange={theme => onChange({ theme })}
        />
      </View>
    </Card>
  );
}
