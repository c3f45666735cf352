import type { Meta, StoryObj } from '@storybook/react-vite';
import { createSampleTicket } from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { RecoveryView } from './RecoveryScreen.view';

const ticket = createSampleTicket(-18, 72);

const meta = {
  title: 'Tickets/Recovery',
  component: RecoveryView,
  args: {
    tickets: [ticket],
    openTicket: undefined,
    nowMs: SAMPLE_TIME_MS,
    isClockRolledBack: false,
    onRetry() {},
    onSelectTicket() {},
  },
} satisfies Meta<typeof RecoveryView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithTicket: Story = {};

export const WithoutTickets: Story = { args: { tickets: [] } };

export const TicketOpen: Story = { args: { openTicket: ticket } };
