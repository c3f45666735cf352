import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRegion } from '../../hooks/useRegion';
import { useStyles, type Theme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const URL_FIELDS = { terms: 'termsUrl', privacyNotice: 'privacyUrl' } as const;

/** Renders nothing unless the operator has published `document`. */
export function OperatorLink({
  document,
}: {
  document: keyof typeof URL_FIELDS;
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openUrl = useOpenUrl();
  const url = useRegion().operator?.[URL_FIELDS[document]];
  return url ? (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text size="caption" color="textSecondary" align="center">
        {t(`settings.${document}`)}
      </Text>
      <Icon icon={ExternalLink} size={14} color="textSecondary" />
    </Touchable>
  ) : null;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
  });
