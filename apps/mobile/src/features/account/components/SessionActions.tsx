import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/common/ConfirmedAction';
import { Card, Divider, ListRow } from '../../../components/ui';

interface SessionActionsProps {
  unexpiredTicketCount: number;
  /** Deletion needs an active session. */
  canDelete: boolean;
  onDeleteAccount(): Promise<void>;
  onSignOut(): Promise<void>;
}

export function SessionActions({
  unexpiredTicketCount: count,
  canDelete,
  onDeleteAccount,
  onSignOut,
}: SessionActionsProps) {
  const { t } = useTranslation();
  const ticketWarning =
    count > 0 ? `${t('account.unexpiredTickets', { count })} ` : '';
  return (
    <Card isList>
      <ConfirmedAction
        title={t('account.signOutQuestion')}
        message={ticketWarning + t('account.signOutHint')}
        confirmLabel={t('account.signOut')}
        isDestructive
        onConfirm={onSignOut}
      >
        {onPress => (
          <ListRow
            title={t('account.signOut')}
            icon={LogOut}
            onPress={onPress}
          />
        )}
      </ConfirmedAction>
      {canDelete && (
        <>
          <Divider />
          <ConfirmedAction
            title={t('account.deleteQuestion')}
            message={ticketWarning + t('account.deleteHint')}
            confirmLabel={t('account.delete')}
            isDestructive
            onConfirm={onDeleteAccount}
          >
            {onPress => (
              <ListRow
                title={t('account.delete')}
                icon={Trash}
                color="danger"
                onPress={onPress}
              />
            )}
          </ConfirmedAction>
        </>
      )}
    </Card>
  );
}
