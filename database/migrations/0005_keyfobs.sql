-- Keyfobs, and the refusals that stations report for them.

CREATE TYPE keyfob_source AS ENUM ('own', 'partner');
CREATE TYPE keyfob_status AS ENUM ('unassigned', 'validated', 'active', 'disabled');

CREATE TABLE keyfobs (
  uid text COLLATE "C" PRIMARY KEY CHECK (uid ~ '^[0-9A-F]{8,20}$'),
  source keyfob_source NOT NULL,
  status keyfob_status NOT NULL DEFAULT 'unassigned',
  -- A disabled fob keeps its last rider.
  rider_id uuid REFERENCES riders,
  provisioned_at timestamptz(3),
  -- When Badlo activated or disabled the fob. Null for an imported status.
  status_changed_at timestamptz(3),
  CHECK (status = 'disabled' OR (status = 'active') = (rider_id IS NOT NULL))
);
CREATE UNIQUE INDEX keyfobs_active_rider_key ON keyfobs (rider_id) WHERE status = 'active';
CREATE INDEX keyfobs_rider_index ON keyfobs (rider_id) WHERE rider_id IS NOT NULL;
CALL protect_records('keyfobs', 'keyfob', 'uid');

CREATE TABLE keyfob_refusals (
  -- No foreign key: a station may refuse a fob that Badlo has never seen.
  uid text COLLATE "C" NOT NULL,
  at timestamptz(3) NOT NULL,
  station text NOT NULL,
  reason text NOT NULL,
  PRIMARY KEY (uid, at, station, reason)
);
CALL protect_records('keyfob_refusals', 'keyfob_refusal', 'uid');
CALL forbid_updates('keyfob_refusals');
