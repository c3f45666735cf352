import { defineSqlMigration } from '../defineSqlMigration';

export const createTickets = defineSqlMigration(
  'create-tickets',
  `
  CREATE TABLE signing_keys (
    id text PRIMARY KEY,
    sequence_number integer NOT NULL UNIQUE,
    public_key text NOT NULL,
    encrypted_private_key text NOT NULL,
    created_at timestamptz NOT NULL,
    activates_at timestamptz NOT NULL
  );

  CREATE TABLE tickets (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL,
    order_status text NOT NULL DEFAULT 'paid' CHECK (order_status = 'paid'),
    unit_index integer NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    product_id text NOT NULL,
    product_names jsonb NOT NULL,
    kind text NOT NULL,
    passenger text NOT NULL,
    zones integer NOT NULL,
    holder_name text NOT NULL,
    valid_from timestamptz NOT NULL,
    valid_to timestamptz NOT NULL CHECK (valid_to > valid_from),
    signing_key_id text REFERENCES signing_keys ON DELETE SET NULL,
    barcode_payload text NOT NULL,
    price_cents integer NOT NULL CHECK (price_cents >= 0),
    discount_cents integer NOT NULL,
    tax_cents integer NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    issued_at timestamptz NOT NULL,
    revoked_at timestamptz,
    CONSTRAINT one_ticket_per_unit UNIQUE (order_id, unit_index),
    CONSTRAINT ticket_has_paid_order
      FOREIGN KEY (order_id, order_status) REFERENCES orders (id, status)
  );
  CREATE INDEX ON tickets (user_id, valid_to);
  CREATE INDEX ON tickets (issued_at) INCLUDE (product_id, revoked_at);
  CREATE INDEX ON tickets (valid_to) WHERE revoked_at IS NOT NULL;

  CREATE TABLE refunds (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    capture_id text NOT NULL REFERENCES orders (capture_id),
    ticket_id uuid CONSTRAINT one_refund_per_ticket UNIQUE REFERENCES tickets,
    reason text NOT NULL,
    amount_cents integer NOT NULL CHECK (amount_cents > 0),
    tax_cents integer NOT NULL,
    currency text NOT NULL,
    request_id uuid NOT NULL,
    paypal_refund_id text,
    last_error text,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    next_attempt_at timestamptz,
    CONSTRAINT pending_refund_has_schedule
      CHECK ((completed_at IS NULL) = (next_attempt_at IS NOT NULL))
  );
  CREATE INDEX ON refunds (order_id);
  CREATE INDEX ON refunds (completed_at);
  CREATE INDEX ON refunds (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

  -- Maintains the sum that refunds_are_within_capture checks.
  CREATE FUNCTION add_refund_to_order() RETURNS trigger LANGUAGE plpgsql AS $body$
  BEGIN
    UPDATE orders SET refunded_cents = refunded_cents + NEW.amount_cents WHERE id = NEW.order_id;
    RETURN NEW;
  END $body$;
  CREATE TRIGGER refund_is_added_to_order AFTER INSERT ON refunds FOR EACH ROW
    EXECUTE FUNCTION add_refund_to_order();
  `,
);
