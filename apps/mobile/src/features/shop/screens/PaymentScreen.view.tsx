import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components/ui';
import { usePlatform } from '../../../platform/usePlatform';

interface PaymentViewProps {
  approvalUrl: string;
  hasPageError: boolean;
  onClose(): void;
  onOpenInBrowser(): void;
  onPageError(): void;
  onReload(): void;
  onUrlChange(url: string): void;
}

export function PaymentView({
  approvalUrl,
  hasPageError,
  onClose,
  onOpenInBrowser,
  onPageError,
  onReload,
  onUrlChange,
}: PaymentViewProps) {
  const { t } = useTranslation();
  const { WebView } = usePlatform().components;
  return (
    <Screen
      title={t('checkout.paymentTitle')}
      onBack={onClose}
      isScrollable={hasPageError}
      footer={
        <Button
          label={t('checkout.openInBrowser')}
          icon={ExternalLink}
          variant="plain"
          isCompact
          onPress={onOpenInBrowser}
        />
      }
    >
      {hasPageError ? (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('checkout.pageFailed')}
          message={t('checkout.pageFailedHint')}
          action={{ label: t('common.retry'), onPress: onReload }}
        />
      ) : (
        <WebView
          url={approvalUrl}
          onUrlChange={onUrlChange}
          onError={onPageError}
        />
      )}
    </Screen>
  );
}
