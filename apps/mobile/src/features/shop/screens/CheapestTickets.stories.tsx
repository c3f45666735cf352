import type { Meta, StoryObj } from '@storybook/react-vite';
import { HOUR_MS } from '@taktline/core';
import {
  SAMPLE_FARE_TRIP,
  SAMPLE_PRODUCTS,
  SAMPLE_PURCHASE_TIME,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { getTicketRecommendation } from '../utils/ticketRecommendation';
import { CheapestTicketsView } from './CheapestTicketsScreen.view';

function createPartyArgs(returnStartMs: number | null) {
  const party = { passengerCounts: { adult: 2, child: 1 }, returnStartMs };
  return {
    party,
    recommendation: getTicketRecommendation(
      SAMPLE_FARE_TRIP,
      party,
      SAMPLE_PRODUCTS,
      SAMPLE_PURCHASE_TIME,
    ),
  };
}

const meta = {
  title: 'Shop/CheapestTickets',
  component: CheapestTicketsView,
  args: {
    ...createPartyArgs(null),
    trip: SAMPLE_FARE_TRIP,
    errorCode: null,
    isOnline: true,
    purchaseTime: SAMPLE_PURCHASE_TIME,
    onAccept() {},
    onBack() {},
    onChangeParty() {},
    onRetry() {},
  },
} satisfies Meta<typeof CheapestTicketsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const OneWay: Story = {};

export const QuickReturn: Story = {
  args: { ...createPartyArgs(SAMPLE_TIME_MS + 2 * HOUR_MS) },
};

export const DeferredReturn: Story = {
  args: { ...createPartyArgs(SAMPLE_TIME_MS + 9 * HOUR_MS) },
};

export const ReturnTooEarly: Story = {
  args: { ...createPartyArgs(SAMPLE_TIME_MS) },
};

export const Loading: Story = { args: { recommendation: undefined } };

export const ServerError: Story = {
  args: { recommendation: undefined, errorCode: 'unexpected_error' },
};

export const Offline: Story = { args: { isOnline: false } };
