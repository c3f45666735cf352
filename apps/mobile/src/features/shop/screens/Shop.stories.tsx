import type { Meta, StoryObj } from '@storybook/react-vite';
import { HOUR_MS } from '@taktline/core';
import {
  SAMPLE_FARE_TRIP,
  SAMPLE_PRODUCTS,
  SAMPLE_PURCHASE_TIME,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { ShopView } from './ShopScreen.view';

function createDraftEditor(productId: string, requestedStartMs: number | null) {
  const product = SAMPLE_PRODUCTS.find(({ id }) => id === productId)!;
  return {
    isOpen: true,
    draft: { product, quantity: 1, requestedStartMs },
    onChange() {},
    onAddToCart() {},
    onBuyNow() {},
    onClose() {},
  };
}

const meta = {
  title: 'Shop/Shop',
  component: ShopView,
  args: {
    products: SAMPLE_PRODUCTS,
    errorCode: null,
    isOnline: true,
    filter: { zones: 1, passenger: 'adult' },
    purchaseTime: SAMPLE_PURCHASE_TIME,
    draftEditor: null,
    onChangeFilter() {},
    onRetry() {},
    onSelectProduct() {},
  },
} satisfies Meta<typeof ShopView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Catalog: Story = {};

export const Loading: Story = { args: { products: undefined } };

export const ServerError: Story = {
  args: { products: undefined, errorCode: 'unexpected_error' },
};

export const Offline: Story = { args: { isOnline: false } };

export const NoTariff: Story = { args: { products: [] } };

export const NoMatch: Story = {
  args: { filter: { zones: 5, passenger: 'child' } },
};

export const AddTimeTicket: Story = {
  args: {
    draftEditor: createDraftEditor('4-hours-adult', SAMPLE_TIME_MS + HOUR_MS),
  },
};

export const DayTicketAfterMidnight: Story = {
  args: {
    draftEditor: createDraftEditor('day-adult', null),
    purchaseTime: {
      ...SAMPLE_PURCHASE_TIME,
      nowMs: SAMPLE_TIME_MS + 17 * HOUR_MS,
    },
  },
};

export const TicketEndsBeforeArrival: Story = {
  args: {
    draftEditor: createDraftEditor('single-adult', null),
    trip: { ...SAMPLE_FARE_TRIP, endMs: SAMPLE_TIME_MS + 2 * HOUR_MS },
  },
};
