-- Up Migration

-- A new payment waits for the next pass of the sweep, so that a pass ends however many keep coming.
ALTER TABLE payments ALTER swept_at SET DEFAULT now();
