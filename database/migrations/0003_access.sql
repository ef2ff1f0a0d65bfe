-- Staff, their sessions, and the API keys of other systems.

CREATE TYPE staff_role AS ENUM ('agent', 'supervisor');

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The work e-mail address.
  auth_subject text NOT NULL UNIQUE CHECK (auth_subject = lower(auth_subject)),
  name text NOT NULL CHECK (name <> ''),
  role staff_role NOT NULL,
  zone_id uuid NOT NULL REFERENCES zones,
  -- E.164, for password codes by SMS.
  phone text CHECK (phone ~ '^\+[0-9]{8,15}$'),
  active boolean NOT NULL DEFAULT true,
  password_hash text
);
CREATE INDEX staff_zone_index ON staff (zone_id);
CALL protect_records('staff', 'staff', omitted_columns => '{password_hash}');

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_id uuid NOT NULL REFERENCES staff,
  -- The refresh token is derived from id and refresh_count, and never stored.
  refresh_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  expires_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3)
);
CREATE INDEX sessions_staff_index ON sessions (staff_id);
CALL protect_records('sessions', 'session');

CREATE FUNCTION revoke_staff_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sessions SET revoked_at = now() WHERE staff_id = NEW.id AND revoked_at IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER revoke_sessions AFTER UPDATE ON staff FOR EACH ROW
WHEN (NOT NEW.active OR NEW.password_hash IS DISTINCT FROM OLD.password_hash)
EXECUTE FUNCTION revoke_staff_sessions();

-- A person's newest code for setting a password. A new code replaces it.
CREATE TABLE password_codes (
  staff_id uuid PRIMARY KEY REFERENCES staff,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  used_at timestamptz(3)
);
CALL protect_records('password_codes', 'password_code', 'staff_id', '{code_hash}');

-- Subjects are hashed into a fixed number of buckets, which bounds this table.
-- Its rows are not records and are not audited.
CREATE TABLE rate_limit_counters (
  name text NOT NULL,
  bucket integer NOT NULL,
  attempt_count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL,
  PRIMARY KEY (name, bucket)
);
CALL forbid_deletion('rate_limit_counters');

CREATE TYPE api_key_scope AS ENUM ('battery', 'billing', 'partner');

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  scope api_key_scope NOT NULL,
  key_hash bytea NOT NULL UNIQUE,
  partner_id uuid REFERENCES partners,
  grants text[] NOT NULL DEFAULT '{}' CHECK (grants <@ '{personal, location, photos}'),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  revoked_at timestamptz(3),
  CHECK ((scope = 'partner') = (partner_id IS NOT NULL))
);
CREATE UNIQUE INDEX api_keys_name_key ON api_keys (name) WHERE revoked_at IS NULL;
CALL protect_records('api_keys', 'api_key', omitted_columns => '{key_hash}');
