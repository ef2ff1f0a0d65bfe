-- Zones, partner fleets, riders and vehicles.

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> '')
);
CREATE UNIQUE INDEX zones_name_key ON zones (lower(name));
CALL protect_records('zones', 'zone');

CREATE TABLE partners (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> '')
);
CREATE UNIQUE INDEX partners_name_key ON partners (lower(name));
CALL protect_records('partners', 'partner');

CREATE TABLE riders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The operator's own identifier, which billing and the battery backend use.
  ref text COLLATE "C" NOT NULL UNIQUE CHECK (ref <> ''),
  name text NOT NULL CHECK (name <> ''),
  phone_last4 text NOT NULL CHECK (phone_last4 ~ '^[0-9]{4}$'),
  partner_id uuid REFERENCES partners,
  partner_changed_at timestamptz(3),
  -- Derived from the ledger. Null until billing states a balance.
  wallet_balance_paise bigint,
  wallet_updated_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (id, phone_last4)
) WITH (fillfactor = 90);
CREATE INDEX riders_partner_index ON riders (partner_id, created_at, id) WHERE partner_id IS NOT NULL;
CALL protect_records('riders', 'rider');

-- Consent is given to one partner, so it does not follow a rider to another fleet.
CREATE TABLE rider_consents (
  rider_id uuid NOT NULL REFERENCES riders,
  partner_id uuid NOT NULL REFERENCES partners,
  granted boolean NOT NULL,
  PRIMARY KEY (rider_id, partner_id)
);
CALL protect_records('rider_consents', 'rider_consent', 'rider_id');

CREATE TYPE vehicle_type AS ENUM ('two_wheeler', 'e_rickshaw', 'three_wheeler_cargo');
CREATE TYPE vehicle_status AS ENUM ('active', 'blocked', 'in_repair', 'awaiting_redeploy');

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  registration text NOT NULL,
  -- Lookup keys, computed by domain/src/identifiers.js.
  registration_key text COLLATE "C" NOT NULL UNIQUE CHECK (registration_key <> ''),
  registration_suffix text COLLATE "C",
  type vehicle_type NOT NULL,
  slot_count smallint NOT NULL CHECK (slot_count BETWEEN 1 AND 2),
  zone_id uuid NOT NULL REFERENCES zones,
  rider_id uuid,
  -- A copy of riders.phone_last4, so that one index serves a search by zone and phone.
  rider_phone_last4 text,
  status vehicle_status NOT NULL DEFAULT 'active',
  status_reason text,
  redeployment_date date,
  FOREIGN KEY (rider_id, rider_phone_last4) REFERENCES riders (id, phone_last4)
    MATCH FULL ON UPDATE CASCADE
);
CREATE INDEX vehicles_rider_index ON vehicles (rider_id);
-- The zone comes second, so that no plan reads a whole zone to find one vehicle.
CREATE INDEX vehicles_phone_index ON vehicles (rider_phone_last4, zone_id);
CREATE INDEX vehicles_suffix_index ON vehicles (registration_suffix, zone_id);
CALL protect_records('vehicles', 'vehicle',
  omitted_columns => '{registration_key, registration_suffix, rider_phone_last4}');

CREATE FUNCTION copy_rider_phone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.rider_phone_last4 := (SELECT phone_last4 FROM riders WHERE id = NEW.rider_id);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_rider_phone BEFORE INSERT OR UPDATE OF rider_id ON vehicles
FOR EACH ROW EXECUTE FUNCTION copy_rider_phone();
