import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../ui';

export function AccountButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={User}
      label={t('account.title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
