import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_PROFILE } from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { AccountView } from './AccountScreen.view';

const meta = {
  title: 'Account/Account',
  component: AccountView,
  args: {
    status: 'active',
    profile: SAMPLE_PROFILE,
    unexpiredTicketCount: 1,
    onBack() {},
    async onDeleteAccount() {},
    onOpenOrders() {},
    onOpenProfile() {},
    onOpenSettings() {},
    onSignIn() {},
    async onSignOut() {},
  },
} satisfies Meta<typeof AccountView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const SignedIn: Story = {};

export const Guest: Story = { args: { status: 'guest', profile: null } };

export const SessionExpired: Story = { args: { status: 'expired' } };
