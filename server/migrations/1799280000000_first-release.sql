-- Up Migration

CREATE TABLE centres (
  id text PRIMARY KEY,
  name text NOT NULL
);

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  name text NOT NULL,
  centre_id text NOT NULL REFERENCES centres,
  roles text[] NOT NULL DEFAULT '{CLERK}',
  password_hash text NOT NULL,
  disabled boolean NOT NULL DEFAULT false
);

CREATE TABLE staff_tokens (
  token_hash text PRIMARY KEY,
  staff_id uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);

-- Keyed by the name typed, so that unknown names lock like real ones.
CREATE TABLE sign_in_attempts (
  username text PRIMARY KEY,
  attempts integer NOT NULL,
  locked_until timestamptz
);

CREATE TABLE vehicles (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  serial text COLLATE "C" NOT NULL UNIQUE,
  -- Null once its plate has moved to another vehicle.
  plate text COLLATE "C" UNIQUE,
  description text NOT NULL,
  -- The lines of the years still owed, newest year first: [{year, concept, amountCents}].
  owed_lines jsonb NOT NULL,
  paid_years integer[] NOT NULL DEFAULT '{}'
);

CREATE FUNCTION lines_without_years(lines jsonb, years integer[]) RETURNS jsonb
LANGUAGE sql STABLE AS $$
  SELECT jsonb_path_query_array(
    lines, '$[*] ? (!(@.year == $years[*]))', jsonb_build_object('years', years))
$$;

-- A vehicle's quote, or (with no vehicle) an agency's F7.
CREATE TABLE payment_references (
  reference text COLLATE "C" PRIMARY KEY,
  vehicle_id integer REFERENCES vehicles,
  years integer[] NOT NULL DEFAULT '{}',
  concept text NOT NULL,
  agency text NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  expires_on date NOT NULL,
  cancelled boolean NOT NULL DEFAULT false,
  paid_at timestamptz,
  bank text,
  folio text,
  CHECK (num_nulls(paid_at, bank, folio) IN (0, 3))
);
CREATE INDEX ON payment_references (vehicle_id);

CREATE SEQUENCE folio_numbers;

-- Card payments. Concept, plate and staff name are copies, so a reprinted voucher never changes.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  idempotency_key uuid NOT NULL UNIQUE,
  reference text COLLATE "C" NOT NULL REFERENCES payment_references,
  -- What is being paid: the vehicle's id, or the F7 reference.
  debt_key text NOT NULL,
  concept text NOT NULL,
  plate text,
  amount_cents bigint NOT NULL,
  status text NOT NULL DEFAULT 'CREATED'
    CHECK (status IN ('CREATED', 'APPROVED', 'DECLINED', 'CANCELLED', 'FAILED')),
  reason text,
  processor_order_id text,
  -- True once the processor has said that the order holds no money and never will, or is captured.
  order_is_final boolean NOT NULL DEFAULT false,
  checkout_url text,
  card_brand text,
  card_last4 text,
  authorization_code text,
  folio text UNIQUE,
  -- At approval: what the reference's years were assessed at, and whether any was already paid.
  assessed_cents bigint,
  is_duplicate boolean NOT NULL DEFAULT false,
  centre_id text REFERENCES centres,
  staff_id uuid REFERENCES staff,
  staff_name text,
  voucher_status text NOT NULL DEFAULT 'NOT_NEEDED'
    CHECK (voucher_status IN ('NOT_NEEDED', 'PENDING', 'FILED')),
  created_at timestamptz NOT NULL,
  claimed_at timestamptz,
  paid_at timestamptz,
  -- A new payment waits for the next pass of the sweep, so that a pass ends however many keep coming.
  swept_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((status = 'APPROVED') = (folio IS NOT NULL))
);
CREATE UNIQUE INDEX payments_capture_claim ON payments (debt_key)
  WHERE status = 'CREATED' AND claimed_at IS NOT NULL;
CREATE INDEX payments_to_sweep ON payments ((claimed_at IS NULL), swept_at)
  WHERE status = 'CREATED' OR (processor_order_id IS NOT NULL AND NOT order_is_final);
CREATE INDEX payments_paid_at_centre ON payments (centre_id, paid_at)
  WHERE centre_id IS NOT NULL;
CREATE INDEX payments_unfinished_at_centre ON payments (centre_id)
  WHERE centre_id IS NOT NULL AND (status = 'CREATED' OR voucher_status = 'PENDING');

-- Every row that a bank has reported, whether it paid its reference or not.
CREATE TABLE bank_payments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign key: a payment may arrive before its reference, or never have one.
  reference text COLLATE "C" NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  paid_on date NOT NULL,
  bank text NOT NULL,
  folio text NOT NULL,
  -- The bank and folio in a form that stays the same however a file spells them.
  receipt_key text COLLATE "C" NOT NULL,
  -- Why it did not pay its reference. Null when it did.
  exception text
    CHECK (exception IN ('UNKNOWN_REFERENCE', 'DUPLICATE', 'CANCELLED', 'WRONG_AMOUNT', 'LATE')),
  -- What the reference's years were assessed at when it paid them.
  assessed_cents bigint,
  UNIQUE (reference, receipt_key),
  CHECK (num_nulls(exception, assessed_cents) = 1)
);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  payment_id uuid REFERENCES payments,
  serial text,
  plate text,
  centre_id text NOT NULL REFERENCES centres,
  uploaded_by uuid NOT NULL REFERENCES staff,
  photo bytea NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (
    (kind = 'VOUCHER' AND payment_id IS NOT NULL) OR (kind = 'SERIAL_PHOTO' AND serial IS NOT NULL)
  )
);
-- A JPEG is compressed already.
ALTER TABLE documents ALTER photo SET STORAGE EXTERNAL;
CREATE INDEX ON documents (payment_id);
CREATE INDEX ON documents (serial);

CREATE TABLE turns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  centre_id text NOT NULL REFERENCES centres,
  day date NOT NULL,
  number integer NOT NULL,
  service_type text NOT NULL,
  name text,
  state text NOT NULL DEFAULT 'WAITING',
  created_at timestamptz NOT NULL,
  called_at timestamptz,
  UNIQUE (centre_id, day, number)
);
