import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { NO_CONNECTION } from '../../constants/errorCodes';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

/** The same request would fail again. */
const PERMANENT_ERROR_CODES = [
  'invalid_request',
  'journey_not_found',
  'outside_region',
  'place_not_found',
  'stop_not_found',
  'trip_not_found',
];

interface ErrorStateProps {
  /** `NO_CONNECTION` selects the offline state. */
  errorCode: string;
  onRetry(): void;
}

export function ErrorState({ errorCode, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  if (PERMANENT_ERROR_CODES.includes(errorCode)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.notFoundTitle')}
        message={getErrorMessage(t, errorCode)}
      />
    );
  }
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
