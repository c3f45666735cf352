import type { AccountContext } from '../accounts/AccountContext';
import type { DatabaseContext } from '../database/createDatabaseContext';
import type { PayPalClient } from '../payments/createPayPalClient';
import type { ShopContext } from '../shop/ShopContext';
import type { SigningKeyLoader } from '../tickets/signingKeys';

export interface PaymentContext extends DatabaseContext {
  paypal: PayPalClient;
}

export interface OrderContext
  extends AccountContext, PaymentContext, ShopContext {
  loadSigningKey: SigningKeyLoader;
}
