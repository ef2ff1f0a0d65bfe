-- The wallet ledger, as billing sends it. Rows name a rider by ref, with no
-- foreign key, because they are kept for riders who are not imported yet.

CREATE TYPE wallet_entry_kind AS ENUM ('top_up', 'swap', 'refund', 'penalty', 'adjustment');

CREATE TABLE wallet_entries (
  -- Billing's own identifier.
  id text COLLATE "C" PRIMARY KEY,
  rider_ref text COLLATE "C" NOT NULL,
  kind wallet_entry_kind NOT NULL,
  amount_paise bigint NOT NULL,
  note text,
  at timestamptz(3) NOT NULL
);
CREATE INDEX wallet_entries_rider_index ON wallet_entries (rider_ref, at, id) INCLUDE (kind, amount_paise);
CALL protect_records('wallet_entries', 'wallet_entry');
CALL forbid_updates('wallet_entries');

-- A stated balance counts every entry up to and including its time.
CREATE TABLE wallet_balances (
  rider_ref text COLLATE "C" NOT NULL,
  at timestamptz(3) NOT NULL,
  balance_paise bigint NOT NULL,
  PRIMARY KEY (rider_ref, at)
);
CALL protect_records('wallet_balances', 'wallet_balance', 'rider_ref');
CALL forbid_updates('wallet_balances');

-- Billing has sent everything up to each of these times.
CREATE TABLE wallet_checkpoints (
  at timestamptz(3) PRIMARY KEY
);
CALL protect_records('wallet_checkpoints', 'wallet_checkpoint', 'at');
CALL forbid_updates('wallet_checkpoints');

-- The balance just before a time: forward from the last balance stated before
-- it, or else backward from the first one. Null if none was ever stated.
CREATE FUNCTION get_balance_before(ref text, boundary timestamptz) RETURNS bigint
LANGUAGE plpgsql STABLE AS $$
DECLARE
  stated wallet_balances;
BEGIN
  SELECT * INTO stated FROM wallet_balances WHERE rider_ref = ref AND at < boundary ORDER BY at DESC LIMIT 1;
  IF FOUND THEN
    RETURN stated.balance_paise + (
      SELECT coalesce(sum(amount_paise), 0) FROM wallet_entries
      WHERE rider_ref = ref AND at > stated.at AND at < boundary);
  END IF;

  SELECT * INTO stated FROM wallet_balances WHERE rider_ref = ref ORDER BY at LIMIT 1;
  RETURN stated.balance_paise - (
    SELECT coalesce(sum(amount_paise), 0) FROM wallet_entries
    WHERE rider_ref = ref AND at >= boundary AND at <= stated.at);
END $$;

-- The same value as get_balance_before. After the last stated balance, it counts
-- back from the rider's stored balance, so a recent page reads only recent entries.
CREATE FUNCTION get_opening_balance(wallet_ref text, boundary timestamptz) RETURNS bigint
LANGUAGE plpgsql STABLE AS $$
DECLARE
  current_balance bigint := (SELECT wallet_balance_paise FROM riders WHERE ref = wallet_ref);
BEGIN
  IF current_balance IS NULL
    OR EXISTS (SELECT FROM wallet_balances WHERE rider_ref = wallet_ref AND at >= boundary)
  THEN
    RETURN get_balance_before(wallet_ref, boundary);
  END IF;
  RETURN current_balance - (
    SELECT coalesce(sum(amount_paise), 0) FROM wallet_entries WHERE rider_ref = wallet_ref AND at >= boundary);
END $$;

-- A rider's statement between two times, both inclusive: the entries, and an
-- 'unexplained' line wherever they do not add up to the next stated balance.
-- Lines are ordered by (at, sort_key), which puts a difference after its entries.
CREATE FUNCTION list_statement_lines(ref text, first_at timestamptz, last_at timestamptz)
RETURNS TABLE (
  at timestamptz, sort_key text, id text, kind text, amount_paise bigint, note text, balance_after_paise bigint
)
LANGUAGE sql STABLE AS $$
  WITH differences AS MATERIALIZED (
    SELECT stated.at, stated.balance_paise - previous.balance_paise - (
      SELECT coalesce(sum(entry.amount_paise), 0)::bigint FROM wallet_entries entry
      WHERE entry.rider_ref = ref AND entry.at > previous.at AND entry.at <= stated.at
    ) AS amount_paise
    FROM wallet_balances stated
    CROSS JOIN LATERAL (
      SELECT * FROM wallet_balances earlier
      WHERE earlier.rider_ref = ref AND earlier.at < stated.at
      ORDER BY earlier.at DESC LIMIT 1
    ) previous
    WHERE stated.rider_ref = ref AND stated.at BETWEEN first_at AND last_at
  ), lines AS (
    SELECT at, 'entry:' || id AS sort_key, id, kind::text, amount_paise, note
    FROM wallet_entries WHERE rider_ref = ref AND at BETWEEN first_at AND last_at
    UNION ALL
    SELECT at, 'unexplained', NULL, 'unexplained', amount_paise, NULL FROM differences WHERE amount_paise <> 0
  )
  SELECT lines.*, (SELECT get_opening_balance(ref, first_at))
    + (sum(amount_paise) OVER (ORDER BY at, sort_key ROWS UNBOUNDED PRECEDING))::bigint
  FROM lines
$$;
