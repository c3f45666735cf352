import * as v from 'valibot';
import { InstantSchema, IntegerSchema } from '../common';
import { removeCodeSeparators } from './removeCodeSeparators';

export const MAX_CART_LINES = 20;
export const MAX_ITEM_QUANTITY = 9;
export const MAX_VOUCHER_INPUT_LENGTH = 100;
const MAX_PRODUCT_ID_LENGTH = 64;

export const CartItemSchema = v.object({
  productId: v.pipe(v.string(), v.maxLength(MAX_PRODUCT_ID_LENGTH)),
  quantity: v.pipe(IntegerSchema, v.minValue(1), v.maxValue(MAX_ITEM_QUANTITY)),
  /** Null means "now": the start is stamped when the ticket is issued. */
  validFrom: v.nullish(InstantSchema, null),
});
export type CartItem = v.InferOutput<typeof CartItemSchema>;

/** Codes ignore case, spaces and hyphens, including typographic ones. */
export function normalizeVoucherCode(code: string): string {
  return removeCodeSeparators(code).toUpperCase();
}

export const CartRequestSchema = v.object({
  items: v.pipe(
    v.array(CartItemSchema),
    v.maxLength(MAX_CART_LINES, `Expected at most ${MAX_CART_LINES} items`),
  ),
  /** A blank code is the same as none. */
  voucherCode: v.pipe(
    v.nullish(v.pipe(v.string(), v.maxLength(MAX_VOUCHER_INPUT_LENGTH)), ''),
    v.transform(code => normalizeVoucherCode(code) || null),
  ),
});
export type CartRequest = v.InferOutput<typeof CartRequestSchema>;

export const VoucherTermsSchema = v.object({
  type: v.picklist(['amount', 'percent']),
  /** Cents or whole percent. */
  value: IntegerSchema,
});

export type VoucherTerms = v.InferOutput<typeof VoucherTermsSchema>;

const CartSchema = v.object({
  /** In the order of the request. */
  items: v.array(
    v.object({ ...CartItemSchema.entries, unitPriceCents: IntegerSchema }),
  ),
  voucherCode: v.nullable(v.string()),
  voucher: v.nullable(VoucherTermsSchema),
  subtotalCents: IntegerSchema,
  discountCents: IntegerSchema,
  totalCents: IntegerSchema,
  /** The part of an amount voucher that exceeds the subtotal and would be lost. */
  forfeitedVoucherCents: IntegerSchema,
  currency: v.string(),
  updatedAt: InstantSchema,
});

export const CartResponseSchema = v.object({ cart: CartSchema });
