import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  createSampleOrder,
  createSampleTicket,
  SAMPLE_REFUNDED_ORDER,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { TicketsView } from './TicketsScreen.view';

const NO_TICKETS = { valid: [], upcoming: [], expired: [] };

const meta = {
  title: 'Tickets/Tickets',
  component: TicketsView,
  args: {
    groups: {
      ...NO_TICKETS,
      valid: [createSampleTicket(-18, 72)],
      expired: [createSampleTicket(-200, -110)],
    },
    selectedState: 'valid',
    trackedOrders: [],
    sessionStatus: 'active',
    syncErrorCode: null,
    isLoading: false,
    nowMs: SAMPLE_TIME_MS,
    onOpenOrder() {},
    onOpenShop() {},
    onOpenTicket() {},
    onRetry() {},
    onSelectState() {},
    onSignIn() {},
  },
} satisfies Meta<typeof TicketsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Valid: Story = {};

export const Expired: Story = { args: { selectedState: 'expired' } };

export const Empty: Story = { args: { groups: NO_TICKETS } };

export const NewPhone: Story = {
  args: { groups: NO_TICKETS, sessionStatus: 'guest' },
};

export const Loading: Story = { args: { groups: NO_TICKETS, isLoading: true } };

export const OpenPayments: Story = {
  args: { trackedOrders: [createSampleOrder(), SAMPLE_REFUNDED_ORDER] },
};

export const SessionExpired: Story = { args: { sessionStatus: 'expired' } };

export const ServerError: Story = {
  args: { syncErrorCode: 'unexpected_error' },
};

export const Offline: Story = { args: { syncErrorCode: 'no_connection' } };
