-- Field issues, with their notes and photos.

CREATE TYPE issue_category AS ENUM ('battery_stuck', 'low_soc', 'fob_rejected', 'vehicle_fault', 'other');
CREATE TYPE issue_status AS ENUM ('open', 'in_progress', 'resolved', 'closed');

CREATE TABLE issues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  -- Zone, rider and partner are those of the report, and never follow the vehicle.
  zone_id uuid NOT NULL REFERENCES zones,
  rider_id uuid REFERENCES riders,
  partner_id uuid REFERENCES partners,
  category issue_category NOT NULL,
  description text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 1000),
  photo_paths text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_paths) <= 4),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  status issue_status NOT NULL DEFAULT 'open',
  assignee_id uuid NOT NULL REFERENCES staff,
  created_by uuid NOT NULL REFERENCES staff,
  -- When the agent wrote the report, which may be long before it arrived.
  captured_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX issues_zone_index ON issues (zone_id, status, created_at, id) INCLUDE (assignee_id);
CREATE INDEX issues_assignee_index ON issues (assignee_id, status, created_at, id);
CREATE INDEX issues_partner_index ON issues (partner_id, created_at, id) WHERE partner_id IS NOT NULL;
CREATE INDEX issues_photo_index ON issues USING gin (photo_paths) WITH (fastupdate = off);
CREATE INDEX issues_open_vehicle_index ON issues (vehicle_id, zone_id, created_at)
  WHERE status IN ('open', 'in_progress');
CALL protect_records('issues', 'issue');

CREATE TABLE issue_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  issue_id uuid NOT NULL REFERENCES issues,
  author_id uuid NOT NULL REFERENCES staff,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX issue_notes_issue_index ON issue_notes (issue_id, created_at);
CALL protect_records('issue_notes', 'issue_note');
CALL forbid_updates('issue_notes');

-- Each row is one status change or one reassignment.
CREATE TABLE issue_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  issue_id uuid NOT NULL REFERENCES issues,
  actor_id uuid NOT NULL REFERENCES staff,
  status issue_status,
  assignee_id uuid REFERENCES staff,
  at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(status, assignee_id) = 1)
);
CREATE INDEX issue_changes_issue_index ON issue_changes (issue_id, at);
CALL protect_records('issue_changes', 'issue_change');
CALL forbid_updates('issue_changes');

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  -- The photo store names each file after this digest of its content.
  sha256 text NOT NULL,
  byte_count integer NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES staff,
  zone_id uuid NOT NULL REFERENCES zones,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CALL protect_records('photos', 'photo');
CALL forbid_updates('photos');
