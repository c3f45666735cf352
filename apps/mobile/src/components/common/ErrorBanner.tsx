import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Banner } from '../ui';

/** Renders nothing for a null `errorCode`. */
export function ErrorBanner({ errorCode }: { errorCode: string | null }) {
  const { t } = useTranslation();
  return errorCode ? (
    <Banner tone="danger" title={getErrorMessage(t, errorCode)} />
  ) : null;
}
