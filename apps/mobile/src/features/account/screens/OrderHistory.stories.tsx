import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  createSampleOrder,
  SAMPLE_REFUNDED_ORDER,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { OrderHistoryView } from './OrderHistoryScreen.view';

const meta = {
  title: 'Account/OrderHistory',
  component: OrderHistoryView,
  args: {
    orders: [
      createSampleOrder({ status: 'paid', receiptNumber: '2027-000042' }),
      SAMPLE_REFUNDED_ORDER,
    ],
    errorCode: null,
    hasNextPage: true,
    isLoadingNextPage: false,
    onBack() {},
    onLoadNextPage() {},
    onRepeatOrder() {},
    onRetry() {},
  },
} satisfies Meta<typeof OrderHistoryView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Filled: Story = {};

export const Empty: Story = { args: { orders: [] } };

export const Loading: Story = { args: { orders: undefined } };

export const ServerError: Story = {
  args: { orders: undefined, errorCode: 'unexpected_error' },
};

export const Offline: Story = {
  args: { orders: undefined, errorCode: 'no_connection' },
};
