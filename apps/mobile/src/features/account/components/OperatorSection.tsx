import type { Region } from '@taktline/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Icon,
  ListRow,
  SectionHeader,
} from '../../../components/ui';

interface OperatorSectionProps {
  operator: NonNullable<Region['operator']>;
  onOpenUrl(url: string): void;
}

export function OperatorSection({ operator, onOpenUrl }: OperatorSectionProps) {
  const { t } = useTranslation();
  const { name, address, email, phone, privacyUrl, termsUrl } = operator;
  const links = [
    { title: t('settings.terms'), icon: FileText, url: termsUrl },
    { title: t('settings.privacyNotice'), icon: ShieldCheck, url: privacyUrl },
    {
      title: t('settings.writeEmail'),
      subtitle: email,
      icon: Mail,
      url: email && `mailto:${email}`,
    },
    // "(0)" is the trunk prefix, which is not dialed after a country code.
    {
      title: t('settings.callPhone'),
      subtitle: phone,
      icon: Phone,
      url: phone && `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`,
    },
  ];
  return (
    <>
      <SectionHeader title={t('settings.operator')} />
      <Card isList>
        <ListRow title={name} subtitle={address} icon={MapPin} />
        {links.map(({ url, ...rowProps }) =>
          url ? (
            <Fragment key={rowProps.title}>
              <Divider />
              <ListRow
                {...rowProps}
                role="link"
                trailing={
                  <Icon icon={ExternalLink} size={16} color="textSecondary" />
                }
                onPress={() => onOpenUrl(url)}
              />
            </Fragment>
          ) : null,
        )}
      </Card>
    </>
  );
}
