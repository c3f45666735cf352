import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { NO_CONNECTION } from '../../constants/errorCodes';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** `NO_CONNECTION` selects the offline state. */
  errorCode: string;
  onRetry(): void;
}

export function ErrorState({ errorCode, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return errorCode === NO_CONNECTION ? (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={t('errors.no_connection')}
      message={t('common.offlineHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.errorTitle')}
      message={getErrorMessage(t, errorCode)}
      action={action}
    />
  );
}
