import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { NO_CONNECTION } from '../../constants/errorCodes';
import { useAgeLabel } from '../../hooks/useAgeLabel';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { DataStatus } from '../../utils/dataStatus';
import { Banner } from '../ui';

function AgeBanner({ errorCode, updatedAtMs }: DataStatus) {
  const { t } = useTranslation();
  const message = useAgeLabel(updatedAtMs, false);
  return errorCode === null ? (
    <Banner
      icon={Hourglass}
      title={t('cache.slowConnection')}
      message={message}
    />
  ) : (
    <Banner
      icon={errorCode === NO_CONNECTION ? WifiOff : CloudAlert}
      title={getErrorMessage(t, errorCode)}
      message={message}
    />
  );
}

/** Labels data that could not be refreshed with the cause and its age. Renders nothing otherwise. */
export function CachedDataBanner({ status }: { status: DataStatus }) {
  return status.errorCode !== null || status.isRefreshSlow ? (
    <AgeBanner {...status} />
  ) : null;
}
