import { defineSqlMigration } from '../defineSqlMigration';

export const createOrders = defineSqlMigration(
  'create-orders',
  `
  CREATE TABLE vouchers (
    code text PRIMARY KEY,
    type text NOT NULL CHECK (type IN ('amount', 'percent')),
    value integer NOT NULL CHECK (value > 0 AND (type = 'amount' OR value <= 100)),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    redeemed_at timestamptz,
    revoked_at timestamptz
  );

  CREATE SEQUENCE receipt_numbers;

  CREATE TABLE orders (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text,
    request_hash text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed', 'cancelled')),
    failure_reason text,
    lines jsonb NOT NULL,
    voucher_code text REFERENCES vouchers,
    subtotal_cents integer NOT NULL,
    discount_cents integer NOT NULL CHECK (discount_cents >= 0),
    total_cents integer NOT NULL CHECK (total_cents >= 0),
    tax_rate double precision NOT NULL,
    currency text NOT NULL,
    language text NOT NULL,
    time_zone text NOT NULL,
    create_request_id uuid NOT NULL,
    payment_id text UNIQUE,
    approval_url text,
    capture_request_id uuid,
    capture_started_at timestamptz,
    capture_attempted_at timestamptz,
    capture_id text UNIQUE,
    captured_cents integer NOT NULL DEFAULT 0,
    captured_currency text,
    captured_at timestamptz,
    refunded_cents integer NOT NULL DEFAULT 0,
    receipt_number text UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    paid_at timestamptz,
    next_attempt_at timestamptz,
    UNIQUE (user_id, idempotency_key),
    UNIQUE (id, status),
    CONSTRAINT total_is_subtotal_less_discount
      CHECK (total_cents = subtotal_cents - discount_cents),
    CONSTRAINT failure_has_reason
      CHECK ((status IN ('failed', 'cancelled')) = (failure_reason IS NOT NULL)),
    CONSTRAINT pending_order_has_user_and_schedule
      CHECK (status <> 'pending' OR (user_id, next_attempt_at) IS NOT NULL),
    CONSTRAINT paid_order_has_receipt
      CHECK ((status = 'paid') = ((paid_at, receipt_number) IS NOT NULL)),
    CONSTRAINT paid_order_has_matching_capture CHECK (
      status <> 'paid' OR total_cents = 0 OR (
        (capture_id, captured_at, captured_currency) IS NOT NULL
        AND captured_cents = total_cents AND captured_currency = currency)),
    CONSTRAINT started_capture_prevents_closing
      CHECK (capture_request_id IS NULL OR failure_reason NOT IN ('expired', 'aborted', 'replaced')),
    CONSTRAINT refunds_are_within_capture CHECK (refunded_cents <= captured_cents)
  );
  CREATE UNIQUE INDEX one_pending_order_per_user ON orders (user_id) WHERE status = 'pending';
  -- A pending order reserves its voucher; a failed or cancelled one leaves the index.
  CREATE UNIQUE INDEX one_order_per_voucher ON orders (voucher_code)
    WHERE status IN ('pending', 'paid') AND voucher_code IS NOT NULL;
  CREATE INDEX ON orders (user_id, created_at);
  CREATE INDEX ON orders (created_at) WHERE idempotency_key IS NOT NULL;
  CREATE INDEX ON orders (captured_at) WHERE status <> 'paid';
  CREATE INDEX ON orders (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

  CREATE FUNCTION reject_status_change() RETURNS trigger LANGUAGE plpgsql AS $body$
  BEGIN
    RAISE check_violation USING MESSAGE = format('status %s of order %s is final', OLD.status, OLD.id);
  END $body$;
  CREATE TRIGGER final_status_is_immutable BEFORE UPDATE OF status ON orders FOR EACH ROW
    WHEN (OLD.status <> 'pending' AND NEW.status <> OLD.status)
    EXECUTE FUNCTION reject_status_change();
  `,
);
