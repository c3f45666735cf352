import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  SAMPLE_PRODUCTS,
  SAMPLE_PURCHASE_TIME,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../../dev/fakes/app/samples/sampleTime';
import type { StoredCart } from '../../../store/cartStore';
import { priceCart } from '../utils/priceCart';
import { CartView } from './CartScreen.view';

const SINGLE_LINE = {
  productId: 'single-adult',
  quantity: 2,
  validFrom: null,
  direction: null,
};
const DAY_LINE = {
  ...SINGLE_LINE,
  productId: 'day-child',
  validFrom: getSampleInstant(19 * 60),
};
const nameForm = {
  isOpen: false,
  isSaving: false,
  errorCode: null,
  onSubmit() {},
  onClose() {},
};
const voucherForm = {
  input: '',
  errorCode: null,
  isChecking: false,
  onChangeInput() {},
  onApply() {},
  onRemove() {},
};

function createCart(
  lines: StoredCart['lines'],
  voucher: StoredCart['voucher'] = null,
) {
  return priceCart({ lines, voucher }, SAMPLE_PRODUCTS, SAMPLE_PURCHASE_TIME);
}

const meta = {
  title: 'Shop/Cart',
  component: CartView,
  args: {
    cart: createCart([SINGLE_LINE, DAY_LINE]),
    loadErrorCode: null,
    checkoutErrorCode: null,
    isOnline: true,
    isSubmitting: false,
    nowMs: SAMPLE_TIME_MS,
    nameForm,
    voucherForm,
    onBack() {},
    onChangeQuantity() {},
    onEmptyCart() {},
    onOpenShop() {},
    onPay() {},
    onRetry() {},
    onChangeStart() {},
  },
} satisfies Meta<typeof CartView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Filled: Story = {};

export const Empty: Story = { args: { cart: createCart([]) } };

export const Loading: Story = { args: { cart: null } };

export const ServerError: Story = {
  args: { cart: null, loadErrorCode: 'unexpected_error' },
};

export const Offline: Story = { args: { isOnline: false } };

export const InvalidVoucher: Story = {
  args: {
    voucherForm: {
      ...voucherForm,
      input: 'WINTER',
      errorCode: 'voucher_invalid',
    },
  },
};

export const VoucherExceedsTotal: Story = {
  args: {
    cart: createCart([SINGLE_LINE], {
      code: 'GIFT10',
      type: 'amount',
      value: 1000,
    }),
  },
};

export const PriceChanged: Story = {
  args: { checkoutErrorCode: 'price_changed' },
};

export const InvalidLines: Story = {
  args: {
    cart: createCart([
      { ...SINGLE_LINE, productId: 'withdrawn' },
      { ...DAY_LINE, validFrom: getSampleInstant(-2000) },
    ]),
  },
};

export const NameMissing: Story = {
  args: { nameForm: { ...nameForm, isOpen: true } },
};
