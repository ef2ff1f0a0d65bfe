-- Which kinds of data each partner received about which riders.

CREATE TABLE partner_disclosures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  partner_id uuid NOT NULL REFERENCES partners,
  api_key_id uuid NOT NULL REFERENCES api_keys,
  rider_ids uuid[] NOT NULL,
  kinds text[] NOT NULL CHECK (kinds <@ '{vehicles, issues, personal, location, photos}'),
  at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX partner_disclosures_rider_index ON partner_disclosures USING gin (rider_ids);
CALL protect_records('partner_disclosures', 'partner_disclosure');
CALL forbid_updates('partner_disclosures');
