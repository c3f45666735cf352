import type { Meta, StoryObj } from '@storybook/react-vite';
import { createSampleTicket } from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../../dev/fakes/app/samples/sampleTime';
import { TicketView } from './TicketScreen.view';

const ticket = createSampleTicket(-18, 72);

const meta = {
  title: 'Tickets/Ticket',
  component: TicketView,
  args: {
    ticket,
    validTickets: [ticket],
    nowMs: SAMPLE_TIME_MS,
    isClockRolledBack: false,
    onBack() {},
    onOpenTickets() {},
    async onRefund() {},
    onRepeatOrder() {},
    onSelectTicket() {},
  },
} satisfies Meta<typeof TicketView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Valid: Story = {};

export const JustBought: Story = {
  args: { ticket: createSampleTicket(-0.5, 89.5) },
};

export const OneOfSeveral: Story = {
  args: {
    validTickets: [
      createSampleTicket(-30, 60),
      ticket,
      createSampleTicket(-5, 85),
    ],
  },
};

export const Upcoming: Story = {
  args: { ticket: createSampleTicket(120, 360) },
};

export const Expired: Story = {
  args: { ticket: createSampleTicket(-120, -30) },
};

export const Refunded: Story = {
  args: {
    ticket: createSampleTicket(120, 360, { revokedAt: getSampleInstant(0) }),
  },
};

export const ClockRolledBack: Story = { args: { isClockRolledBack: true } };

export const Missing: Story = { args: { ticket: undefined } };
