import type { Profile } from '@taktline/core';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Icon,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { SessionStatus } from '../../../hooks/useSession';
import { useStyles } from '../../../theme';
import { IntroCard } from '../components/IntroCard';
import { SessionActions } from '../components/SessionActions';
import { createStyles } from './AccountScreen.styles';

interface AccountViewProps {
  status: SessionStatus;
  profile: Profile | null;
  unexpiredTicketCount: number;
  onBack(): void;
  onDeleteAccount(): Promise<void>;
  onOpenOrders(): void;
  onOpenProfile(): void;
  onOpenSettings(): void;
  onSignIn(): void;
  onSignOut(): Promise<void>;
}

export function AccountView({
  status,
  profile,
  unexpiredTicketCount,
  ...handlers
}: AccountViewProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isActive = status === 'active';
  return (
    <Screen title={t('account.title')} onBack={handlers.onBack}>
      {isActive && profile ? (
        <Card>
          <Row accessible gap="md">
            {!isLargeText && (
              <View style={styles.avatar}>
                <Icon icon={User} size={24} color="primary" />
              </View>
            )}
            <View style={styles.texts}>
              <Text size="headline" weight="bold">
                {profile.name || t('account.nameMissing')}
              </Text>
              <Text size="label" color="textSecondary">
                {profile.email}
              </Text>
            </View>
          </Row>
        </Card>
      ) : (
        <IntroCard
          title={t(profile ? 'account.expiredTitle' : 'account.guestTitle')}
          message={t(profile ? 'tickets.storedHint' : 'account.guestHint')}
        >
          <Button
            label={t(profile ? 'account.signIn' : 'account.signInOrRegister')}
            onPress={handlers.onSignIn}
          />
        </IntroCard>
      )}
      <Card isList>
        {isActive && (
          <>
            <ListRow
              title={t('account.profile')}
              icon={IdCard}
              hasChevron
              onPress={handlers.onOpenProfile}
            />
            <Divider />
            <ListRow
              title={t('account.orders')}
              icon={ReceiptText}
              hasChevron
              onPress={handlers.onOpenOrders}
            />
            <Divider />
          </>
        )}
        <ListRow
          title={t('settings.title')}
          icon={Settings}
          hasChevron
          onPress={handlers.onOpenSettings}
        />
      </Card>
      {profile && (
        <SessionActions
          unexpiredTicketCount={unexpiredTicketCount}
          canDelete={isActive}
          onDeleteAccount={handlers.onDeleteAccount}
          onSignOut={handlers.onSignOut}
        />
      )}
    </Screen>
  );
}
