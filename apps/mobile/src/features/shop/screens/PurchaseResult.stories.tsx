import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  createSampleOrder,
  createSampleTicket,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { PurchaseResultView } from './PurchaseResultScreen.view';

const meta = {
  title: 'Shop/PurchaseResult',
  component: PurchaseResultView,
  args: {
    phase: 'confirming',
    order: createSampleOrder(),
    tickets: [],
    cartUnitCount: 1,
    errorCode: null,
    isRetrying: false,
    canSupersedeOrder: false,
    canEnableNotifications: true,
    nowMs: SAMPLE_TIME_MS,
    onSupersedeOrder() {},
    onClose() {},
    onEnableNotifications() {},
    onOpenCart() {},
    onOpenTicket() {},
    onRetry() {},
  },
} satisfies Meta<typeof PurchaseResultView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Confirming: Story = {};

export const Paid: Story = {
  args: {
    phase: 'paid',
    order: createSampleOrder({ status: 'paid' }),
    tickets: [createSampleTicket(0, 90)],
    cartUnitCount: 0,
  },
};

export const Refused: Story = {
  args: {
    phase: 'failed',
    order: createSampleOrder({
      status: 'failed',
      failureReason: 'payment_refused',
    }),
  },
};

export const Cancelled: Story = {
  args: {
    phase: 'cancelled',
    order: createSampleOrder({ status: 'cancelled', failureReason: 'aborted' }),
  },
};

export const Unapproved: Story = { args: { phase: 'unapproved' } };

export const Unconfirmed: Story = {
  args: {
    phase: 'unconfirmed',
    canSupersedeOrder: true,
  },
};

export const Offline: Story = {
  args: { phase: 'unconfirmed', order: undefined, errorCode: 'no_connection' },
};
