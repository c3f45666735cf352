import { useAppServices } from '../../../hooks/useAppServices';
import { useSession } from '../../../hooks/useSession';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import type { ScreenProps } from '../../../navigation/types';
import { AccountView } from './AccountScreen.view';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { account } = useAppServices().ticketing;
  const { unexpiredTickets } = useTicketGroups();
  return (
    <AccountView
      {...useSession()}
      unexpiredTicketCount={unexpiredTickets.length}
      onBack={navigation.goBack}
      onDeleteAccount={account.deleteAccount}
      onOpenOrders={() => navigation.navigate('OrderHistory')}
      onOpenProfile={() => navigation.navigate('Profile')}
      onOpenSettings={() => navigation.navigate('Settings')}
      onSignIn={() => navigation.navigate('SignIn')}
      onSignOut={account.signOut}
    />
  );
}
